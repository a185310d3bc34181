.lines {
  width: 100%;
  margin: 0;
  padding: 0;
  list-style: none;

  & > li {
    display: flex;
    align-items: baseline;
    gap: var(--space-md);
    padding: var(--space-sm) 0;
    overflow-wrap: anywhere;
  }

  & > li + li {
    border-top: 1px solid var(--rule);
  }

  & > li > span {
    flex: 1;
    color: var(--faded);
    font-size: var(--text-small);
  }
}
