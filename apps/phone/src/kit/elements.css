/* React Native's defaults. `:where` gives them no weight, so every style sheet overrides them. */
:where(.view, .text) {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  border: 0 solid;
}

:where(.view) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.text) {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  font-weight: normal;
  text-align: start;
  white-space: pre-wrap;
  overflow-wrap: break-word;
  unicode-bidi: plaintext;
  text-decoration-skip-ink: none;
}

:where(.text .text) {
  font: inherit;
  white-space: inherit;
  unicode-bidi: normal;
}

:where(.selectable) {
  user-select: text;
}

:where([data-lines]) {
  min-width: 0;
  max-width: 100%;
  overflow: hidden;
  /* Where it is known, this spares each text a scroll container. */
  overflow: clip;
  text-overflow: ellipsis;
}

:where([data-lines='1']) {
  white-space: nowrap;
}

:where([data-lines='2'], [data-lines='3']) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

:where([data-lines='3']) {
  -webkit-line-clamp: 3;
}

:where(.pressable) {
  background: none;
  appearance: none;
  touch-action: manipulation;
}

:where(.pressable:enabled) {
  cursor: pointer;
}

:where(.pressable:enabled:active) {
  background: var(--pressed);
  opacity: 0.8;
}

.lift-holder {
  position: relative;
  flex: 1;
}

/* Contained, so that a change inside lays out nothing around it. */
.lifted {
  position: absolute;
  inset: 0;
  contain: strict;
}
