.question {
  padding: var(--space-xs) 0 var(--space-xs) var(--space-lg);
  border-left: 3px solid var(--rule);

  &[data-open] {
    border-color: var(--caution);
  }
}

.answers {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md) var(--space-xl);
  padding: var(--space-xs) 0;

  > * {
    max-width: 26rem;
  }
  small {
    display: block;
  }
}

.consequence {
  font: 600 var(--text-name) / 1.1 var(--serif);
}

.pair {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(auto-fit, minmax(17rem, 1fr));
  gap: var(--space-sm) var(--space-lg);
  padding: var(--space-xs) 0;
}
