*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--paper);
  color: var(--ink);
  font-family: system-ui, sans-serif;
  font-variant-numeric: lining-nums;
}

:where(h1, h2, h3) {
  margin: 0;
  font: 600 var(--text-name) / 1.25 var(--serif);
}

:where(h1) {
  font-size: var(--text-title);
}

/* Mantine's styles are in a layer, so any rule here would beat those of a link drawn as a button. */
:where(a:not([class*='mantine-'])) {
  color: var(--accent);
}

:where(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.lucide {
  flex: none;
  stroke-width: var(--icon-stroke);
}

/* The look's type styles, for use beside any module's own classes. */
.serif {
  font-family: var(--serif);
  font-weight: 600;
}

.caps {
  color: var(--faded);
  font:
    600 var(--text-label) / 1.35 system-ui,
    sans-serif;
  letter-spacing: 0.07em;
  text-transform: uppercase;
}
