* {
  margin: 0;
}
body {
  line-height: 1.4;
  overflow-wrap: anywhere;
}
main {
  max-width: 30rem;
  margin: 0 auto;
  padding: var(--space-xxl) var(--space-xl);
  text-align: center;
}
h1,
h2,
legend,
.addressee,
.name {
  font: 600 var(--text-name) var(--serif);
}
h1 {
  margin-bottom: var(--space-lg);
  font: 600 var(--text-display) / 1.15 var(--serif);
  text-wrap: balance;
}
h2,
.addressee {
  font: 600 var(--text-title) var(--serif);
  outline: none;
}
h2 {
  margin-bottom: var(--space-md);
}
header {
  margin-bottom: var(--space-xl);
  padding-bottom: var(--space-xl);
  border-bottom: 3px double var(--edge);
}
header .caps {
  margin: var(--space-xl) 0 var(--space-xs);
}
.addressee {
  color: var(--accent);
}
.faded,
.deadline,
.declined {
  color: var(--faded);
}
.deadline {
  margin-top: var(--space-lg);
  font:
    var(--text-small) system-ui,
    sans-serif;
  text-wrap: balance;
}

.ornament {
  position: relative;
  width: 9rem;
  margin: 0 auto var(--space-xl);
  border-top: 1px solid var(--edge);
}
.ornament::after {
  content: '';
  position: absolute;
  inset: -5px auto auto calc(50% - 4px);
  width: 8px;
  height: 8px;
  rotate: 45deg;
  background: var(--accent);
  outline: var(--space-sm) solid var(--paper);
}

fieldset {
  min-width: 0;
  padding: var(--space-lg) 0;
  border: 0;
  border-top: 1px solid var(--rule);
  text-align: start;
}
legend {
  float: left;
  width: 100%;
  margin-bottom: var(--space-sm);
  padding: 0;
}
.choices {
  clear: both;
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-sm);
}
.choices label,
.details input,
select,
button {
  min-height: var(--touch-target);
  padding: 0 var(--space-md);
  border: 1px solid var(--edge);
  border-radius: var(--radius);
  background: var(--sheet);
  color: inherit;
  font: inherit;
}
.choices label {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  cursor: pointer;
}
.choices input {
  width: 1.125rem;
  height: 1.125rem;
  accent-color: var(--paper);
}
.choices label:has(:checked) {
  border-color: var(--ink);
  background: var(--ink);
  color: var(--paper);
}
.choices label:has(:focus-visible),
:is(.details input, select, button):focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.details .caps {
  display: block;
  margin: var(--space-md) 0 var(--space-xs);
}
.details input,
select,
button {
  width: 100%;
}
button {
  margin-top: var(--space-lg);
  font-weight: 600;
  cursor: pointer;
}
button.main {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
button:active,
button:disabled {
  opacity: 0.8;
}
.problem:not(:empty) {
  margin-top: var(--space-sm);
  color: var(--danger);
}

ul {
  margin-top: var(--space-xl);
  padding: 0;
  border-bottom: 1px solid var(--rule);
}
li {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  gap: var(--space-lg);
  padding: var(--space-md) 0;
  border-top: 1px solid var(--rule);
  text-align: start;
}
li > :last-child {
  flex: none;
}
.confirmed {
  color: var(--good);
  font-weight: 600;
}
.confirmed::before {
  content: '✓ ';
}
