* {
  margin: 0;
}
body {
  line-height: 1.45;
  overflow-wrap: anywhere;
}
main {
  --gutter: var(--space-xl);
  display: flow-root;
  max-width: 32rem;
  min-height: 100vh;
  margin: 0 auto;
  padding: 0 var(--gutter) var(--space-xxl);
  background: var(--paper);
  text-align: center;
}
[data-style='festive'] main {
  text-align: start;
}
@media (min-width: 36rem) {
  html body {
    background: var(--wash);
  }
  main {
    --gutter: var(--space-xxl);
    min-height: 0;
    margin: var(--space-xxl) auto;
    border: 1px solid var(--rule);
  }
}

h2:not(.caps),
h3,
.addressee,
.place-card b {
  font: var(--lettering-style) calc(var(--size, var(--text-title)) * var(--lettering-scale)) / 1.2 var(--lettering);
  font-variant-numeric: lining-nums;
  outline: none;
}
h3 {
  --size: 1.25rem;
  margin-bottom: var(--space-xs);
}
ul {
  padding: 0;
  list-style: none;
}
a {
  display: inline-flex;
  align-items: center;
  min-height: var(--touch-target);
  text-underline-offset: 0.2em;
}
a:active {
  opacity: 0.8;
}
.faded,
.loading,
.deadline {
  color: var(--faded);
}
.loading {
  padding-top: var(--space-xxl);
}
.deadline {
  margin-top: var(--space-lg);
  font-size: var(--text-small);
  text-wrap: balance;
}

section {
  padding: var(--space-xl) 0;
}
.greeting {
  padding-top: var(--space-sm);
}
[data-style='festive'] .greeting {
  padding-top: var(--space-xl);
}
.addressee {
  margin-top: var(--space-xs);
  color: var(--accent);
}
.words {
  margin-top: var(--space-lg);
  font:
    var(--text-name) / 1.5 Georgia,
    serif;
  white-space: pre-line;
}
[data-style='festive'] .words {
  font-family: inherit;
}

.schedule,
.schedule li + li,
footer {
  border-top: 1px solid var(--rule);
}
.schedule li {
  padding: var(--space-md) 0;
}
.schedule li a:last-child {
  margin-bottom: calc(-1 * var(--space-sm));
}
.when::first-letter {
  text-transform: uppercase;
}
.place-card {
  --size: var(--text-display);
  margin: var(--space-sm) 0;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius);
  background: var(--wash);
  color: var(--accent);
}
.answers {
  border-top: 3px double var(--edge);
}

footer {
  padding-top: var(--space-xl);
  font-size: var(--text-small);
}
/* Logos are made for white paper, and the page may be dark. */
footer img {
  max-width: 12rem;
  max-height: 4.5rem;
  margin: var(--space-sm) 0;
  padding: var(--space-sm);
  border-radius: min(var(--radius), var(--space-sm));
  background: white;
}
