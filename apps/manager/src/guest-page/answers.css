.lead {
  margin: var(--space-sm) 0 var(--space-lg);
}
.lead.caps {
  margin-top: var(--space-xl);
}
h2 + details,
h2 + details[hidden] + .person {
  margin-top: var(--space-lg);
}

fieldset {
  clear: both;
  min-width: 0;
  padding: 0;
  border: 0;
}
fieldset + fieldset:not(.person) {
  margin-top: var(--space-md);
}
legend {
  float: left;
  width: 100%;
  margin-bottom: var(--space-sm);
  padding: 0;
}
.person,
details,
.receipt li {
  padding: var(--space-lg) 0;
  border-top: 1px solid var(--rule);
  text-align: start;
}
.person > legend,
.receipt b {
  color: var(--ink);
  font-size: var(--text-name);
  font-weight: 600;
}
[data-style='classic'] :is(.person > legend, .receipt b) {
  font-family: var(--serif);
}
summary {
  margin: calc(-1 * var(--space-lg)) 0;
  padding: var(--space-lg) 0;
  color: var(--accent);
  font-weight: 600;
  cursor: pointer;
}

.choices span,
.field :is(input, select, textarea),
button,
a.button {
  width: 100%;
  min-height: var(--touch-target);
  padding: var(--space-sm) var(--space-lg);
  border: 1px solid var(--edge);
  border-radius: var(--radius);
  background: var(--sheet);
  color: var(--ink);
  font: inherit;
}
.field .caps {
  display: block;
  margin: var(--space-md) 0 var(--space-xs);
}

.choices {
  clear: both;
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-sm);
}
.choices label {
  position: relative;
  display: flex;
  cursor: pointer;
}
.choices input {
  position: absolute;
  inset: 0 auto 0 var(--space-md);
  width: 1.125rem;
  height: 1.125rem;
  margin: auto;
  outline: none;
  accent-color: var(--accent);
}
.choices span {
  display: flex;
  align-items: center;
  padding: 0 var(--space-sm) 0 var(--space-xxl);
}
.choices :checked + span {
  border-color: var(--accent);
  background: var(--wash);
  box-shadow: inset 0 0 0 1px var(--accent);
  font-weight: 600;
}
.choices :focus-visible + span {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

button,
a.button {
  justify-content: center;
  margin-top: var(--space-md);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
button small {
  display: block;
  font-weight: 400;
}
button.main {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
button.shortcut {
  position: fixed;
  inset: auto 0 var(--space-lg);
  width: min(100% - 2 * var(--gutter), 27rem);
  margin: 0 auto;
  box-shadow: 0 0 0 var(--space-lg) var(--paper);
}
button:active,
button:disabled {
  opacity: 0.8;
}
.problem:not(:empty) {
  margin-top: var(--space-sm);
  color: var(--danger);
}

.line {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  gap: var(--space-lg);
  padding: 2px 0;
  color: var(--faded);
}
.line > :last-child {
  flex: none;
  max-width: 60%;
  color: var(--ink);
  text-align: end;
}
.declined {
  color: var(--faded);
}
.confirmed {
  color: var(--good);
  font-weight: 600;
}
.confirmed::before {
  content: '✓ ';
}
