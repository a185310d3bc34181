.row {
  & > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  & small {
    margin-left: var(--space-xs);
    color: var(--faded);
    font-size: inherit;
  }

  & td > svg {
    vertical-align: -0.1em;
  }
}

.actions {
  display: flex;
  justify-content: end;

  & button {
    display: grid;
    padding: var(--space-sm);
    border: 0;
    border-radius: var(--radius);
    background: none;
    color: var(--faded);
    cursor: pointer;

    &:hover {
      background: var(--rule);
      color: var(--ink);
    }

    &[aria-disabled='true'] {
      background: none;
      color: var(--rule);
      cursor: default;
    }
  }
}
