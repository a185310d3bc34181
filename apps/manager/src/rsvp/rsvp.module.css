.page {
  font-size: var(--text-small);
  max-width: 80rem;
  overflow-wrap: anywhere;

  p,
  ul,
  blockquote {
    margin: 0;
  }
  ul {
    padding: 0;
    list-style: none;
  }
  li {
    padding: var(--space-sm) 0;
    border-top: 1px solid var(--rule);
  }
  blockquote {
    padding: var(--space-md) var(--space-lg);
    border-left: 2px solid var(--edge);
    background: var(--wash);
    white-space: pre-wrap;
  }
  h3 {
    font-size: var(--text-body);
  }
  [aria-pressed='true'] {
    border-color: var(--ink);
    background: var(--ink);
    color: var(--paper);
  }
  summary {
    padding: var(--space-xs) 0;
    cursor: pointer;
  }
  progress {
    width: 100%;
    accent-color: var(--accent);
  }
}

.counts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: var(--space-lg);
  margin-bottom: var(--space-md);
  padding-bottom: var(--space-lg);
  border-bottom: 1px solid var(--rule);

  > div {
    display: grid;
  }
  strong {
    font: 600 var(--text-display) / 1.2 var(--serif);
    font-variant-numeric: lining-nums;
  }
  [data-state='confirmed'] strong {
    color: var(--good);
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(26rem, 100%), 1fr));
  column-gap: var(--space-xxl);
}
.line,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}
.row > :first-child {
  flex: 1 1 12rem;
}
.page .reply {
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-md) 0;
}
.line {
  align-items: end;
}
.field {
  flex: 1 1 9rem;
}
.failures {
  max-height: 20rem;
  overflow-y: auto;
}
.faded {
  color: var(--faded);
}
.noted {
  color: var(--caution);
}
.failed {
  color: var(--danger);
}
