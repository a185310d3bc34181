.group {
  padding-top: var(--space-xl);

  & > header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    padding: 0 var(--space-sm) var(--space-xs);
    border-bottom: 1px solid var(--edge);
  }
}

.people,
.result {
  overflow-wrap: anywhere;

  & span:global(.serif) {
    font-size: var(--text-body);
  }

  & small {
    display: block;
    color: var(--faded);
    font-size: var(--text-small);
    font-weight: normal;
  }
}

.lines {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.result {
  padding: var(--space-md) 0;
  border-top: 1px solid var(--rule);
  border-bottom: 3px double var(--edge);

  & p {
    margin: 0 0 var(--space-xs);
  }

  & dl {
    display: grid;
    grid-template-columns: auto 1fr;
    gap: var(--space-xs) var(--space-xl);
    margin: var(--space-md) 0 0;
    font-size: var(--text-small);
  }

  & dt {
    color: var(--faded);
  }

  & dd {
    margin: 0;
  }
}
