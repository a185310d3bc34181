.lines {
  width: 100%;
  margin: 0;
  padding: 0;
  list-style: none;

  & > li {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 0 var(--space-md);
    padding: var(--space-sm) 0;
    overflow-wrap: anywhere;
  }

  & > li + li {
    border-top: 1px solid var(--rule);
  }

  & > li > div {
    margin-left: auto;
  }

  & > li > p {
    display: flex;
    flex: 1 1 15rem;
    flex-wrap: wrap;
    align-items: baseline;
    gap: inherit;
    margin: 0;
  }

  & > li > p > span {
    color: var(--faded);
    font-size: var(--text-small);
  }
}
