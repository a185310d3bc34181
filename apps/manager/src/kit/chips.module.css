.label {
  padding-inline: var(--space-md);
  border-color: var(--edge);
  font-size: var(--text-small);

  &[data-checked] {
    border-color: var(--ink);
    background: var(--ink);
    color: var(--paper);
  }
}

.iconWrapper {
  display: none;
}
