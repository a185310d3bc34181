.problem {
  color: var(--danger);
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

  details > & + & {
    margin-top: var(--space-md);
  }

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
