.events {
  margin: 0;
  padding: 0;
  list-style: none;

  & a {
    display: flex;
    justify-content: space-between;
    gap: var(--space-xl);
    padding: var(--space-lg) var(--space-sm);
    border-bottom: 1px solid var(--rule);
    color: inherit;
    text-decoration: none;
    overflow-wrap: anywhere;

    &:hover {
      background: var(--wash);
    }

    & > :last-child {
      flex: none;
      text-align: end;
    }
  }

  & small {
    display: block;
    color: var(--faded);
    font-size: var(--text-small);
  }
}
