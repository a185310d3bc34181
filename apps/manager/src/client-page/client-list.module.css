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

.empty {
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-xxl) var(--space-xl);
  text-align: center;
}

.bar {
  position: sticky;
  bottom: 0;
  margin-top: auto;
  background: var(--paper);
}
