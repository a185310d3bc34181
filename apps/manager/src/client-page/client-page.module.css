.sheet {
  --target: var(--touch-target);
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  max-width: 36rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 var(--space-lg);
  font-size: var(--text-body);
  line-height: 1.4;
  overflow-wrap: anywhere;

  :where(h1, h2, p, ul) {
    margin: 0;
    padding: 0;
  }

  :where(small) {
    color: var(--faded);
    font-size: var(--text-small);
  }

  :where(button) {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;

    &:active {
      background: var(--wash);
    }
  }
}

.masthead {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding-bottom: var(--space-md);
  color: var(--faded);
  text-align: center;

  h1 {
    color: var(--ink);
    font: 600 var(--text-display) / 1.15 var(--serif);
    text-wrap: balance;
  }
}

.language {
  justify-self: end;
  min-height: var(--target);
  font-size: var(--text-small);
}

.ornament {
  display: grid;
  place-items: center;
  width: 8rem;
  margin-bottom: var(--space-sm);
  background: linear-gradient(var(--edge), var(--edge)) center / 100% 1px no-repeat;

  &::before {
    content: '';
    width: var(--space-sm);
    height: var(--space-sm);
    outline: var(--space-sm) solid var(--paper);
    background: var(--accent);
    rotate: 45deg;
  }
}

.eyebrow,
.dialog legend {
  color: var(--accent);
  font-size: var(--text-label);
  font-weight: 600;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.figures {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  border-top: 1px solid var(--rule);
  border-bottom: 3px double var(--edge);

  button {
    display: grid;
    align-content: start;
    padding: var(--space-sm) 0;
    color: var(--faded);
    font-size: var(--text-label);
  }

  button[aria-pressed='true'] {
    background: var(--wash);
    color: var(--ink);
    font-weight: 600;
  }

  b {
    color: var(--ink);
    font: 600 var(--text-title) / 1.3 var(--serif);
    font-variant-numeric: lining-nums;
  }
}

.aside {
  color: var(--faded);
  font-size: var(--text-small);
  text-align: center;
  text-wrap: balance;
}

.notes {
  position: sticky;
  top: 0;
  z-index: 1;

  &:empty {
    margin-top: calc(-1 * var(--space-md));
  }
}

.note,
.notice,
.warnings {
  padding: var(--space-sm) var(--space-md);
  border-left: 2px solid var(--caution);
  background: var(--wash);
  font-size: var(--text-small);
  list-style: none;
}

.notice {
  display: flex;
  align-items: center;
  justify-content: space-between;
  border-color: var(--danger);
}

.empty {
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-xxl) var(--space-xl);
  text-align: center;
}

.empty h2,
.dialog h2 {
  font: 600 var(--text-title) / 1.25 var(--serif);
}

.rows {
  position: relative;
  flex: none;
  list-style: none;

  li {
    position: absolute;
    inset-inline: 0;
    border-bottom: 1px solid var(--rule);
  }
}

.row {
  display: grid;
  width: 100%;
  min-height: var(--target);
  padding: var(--space-md) 0;
  text-align: left;
}

.line {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-md);

  small {
    display: inline-block;
  }
}

.guest {
  font: 600 var(--text-name) / 1.35 var(--serif);
}

.answer {
  flex: none;

  &[data-answer='confirmed'] {
    color: var(--good);
  }

  svg {
    display: inline;
    width: 1em;
    height: 1em;
    vertical-align: -0.125em;
  }
}

.unsent {
  color: var(--caution);
}

.problem {
  color: var(--danger);
}

.bar {
  position: sticky;
  bottom: 0;
  margin-top: auto;
  background: var(--paper);
}

.bar,
.dialog footer {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  padding-block: var(--space-md) max(var(--space-md), env(safe-area-inset-bottom));
  border-top: 1px solid var(--rule);

  > button {
    flex: 1 1 auto;
  }

  > p {
    width: 100%;
  }
}

.button,
.main,
.danger,
.plain {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-width: var(--target);
  min-height: var(--target);
  padding: 0 var(--space-lg);
  border: 1px solid var(--edge);
  border-radius: var(--radius);
  font-weight: 600;

  &:disabled {
    opacity: 0.5;
  }
}

.main,
.main:active {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.main:active,
[aria-busy='true'] .main {
  opacity: 0.8;
}

.danger {
  color: var(--danger);
}

.plain {
  padding: 0;
  border: 0;
  color: var(--accent);
}

.toast {
  position: fixed;
  inset: auto var(--space-lg) calc(var(--target) + var(--space-xxl));
  max-width: 34rem;
  margin: 0 auto;
  text-align: center;
  pointer-events: none;

  &:not(:empty) {
    padding: var(--space-md);
    border: 1px solid var(--ink);
    background: var(--sheet);
  }
}

.input {
  width: 100%;
  min-height: var(--target);
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--edge);
  border-radius: var(--radius);
  background: var(--sheet);
  color: var(--ink);
  font: inherit;

  &::placeholder {
    color: var(--faded);
  }

  &[aria-invalid='true'] {
    border-color: var(--danger);
  }
}

.field {
  display: grid;
  align-content: start;
  gap: var(--space-xs);

  label {
    font-size: var(--text-small);
    font-weight: 600;
  }
}

.pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-md);
}

.choice {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--target);
  padding: var(--space-sm) 0;
  border-top: 1px solid var(--rule);

  input {
    flex: none;
    width: var(--space-xl);
    height: var(--space-xl);
    accent-color: var(--ink);
  }

  small {
    display: block;
  }
}

.dialog {
  width: 100%;
  max-width: none;
  height: 100dvh;
  max-height: none;
  padding: 0;
  border: 0;
  background: var(--paper);
  color: var(--ink);

  @media (min-width: 40rem) {
    width: 32rem;
    height: min(44rem, 90dvh);
    border: 1px solid var(--ink);
  }

  form {
    display: grid;
    grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
    height: 100%;

    > * {
      padding-inline: var(--space-lg);
    }
  }

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding-block: var(--space-sm);
    border-bottom: 3px double var(--edge);
  }

  fieldset {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: center;
    gap: var(--space-xs);
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
    border-top: 1px solid var(--rule);

    > :is(div, details) {
      grid-column: 1 / -1;
    }
  }

  legend {
    float: left;
    padding: 0;
  }

  summary {
    line-height: var(--target);
    cursor: pointer;
  }
}

.body {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding-block: var(--space-lg);
  overflow-y: auto;
  overscroll-behavior: contain;
}
