.page {
  max-width: 72rem;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md) var(--space-xl);
  margin: 0 0 var(--space-lg);

  & > div {
    display: flex;
    flex: 1 1 auto;
    flex-direction: column-reverse;
    justify-content: start;
  }

  & dd {
    margin: 0;
    font-size: var(--text-display);
    line-height: 1.2;
  }

  :fullscreen & dd {
    font-size: var(--text-place-card);
  }
}

.table {
  & td {
    max-width: 24rem;
    overflow-wrap: break-word;
  }

  & [data-time] {
    white-space: nowrap;
  }

  & [data-numeric] {
    font-variant-numeric: tabular-nums;
    text-align: right;
    white-space: nowrap;
  }

  & tr[data-style='total'] {
    border-bottom: 3px double var(--edge);
    font: 600 var(--text-name) / 1.4 var(--serif);
  }
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  gap: 0 var(--space-xxl);
}

.marksBar {
  position: sticky;
  z-index: 1;
  top: calc(-1 * var(--space-xl));
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(17rem, 1fr));
  gap: var(--space-sm);
  padding: var(--space-md) 0;
  background: var(--paper);
}

.marks {
  max-width: 44rem;
  overflow-wrap: anywhere;

  & > * {
    padding: var(--space-xs) 0;
    border-bottom: 1px solid var(--rule);
  }

  & h3 {
    margin: var(--space-md) 0 0;
    color: var(--accent);
  }

  & small {
    margin-left: var(--space-xs);
    color: var(--faded);
    font-size: inherit;
  }
}

@media (width < 64rem) {
  .columns {
    display: block;
  }
}

/* On a phone a row folds into a ledger line: its first cell and its chief one, with the others named below. */
@media (width < 48rem) {
  .figures > div {
    flex-basis: 8rem;
  }

  .table {
    &,
    & tbody {
      display: block;
    }

    & thead {
      display: none;
    }

    & tr {
      display: flex;
      flex-wrap: wrap;
      column-gap: var(--space-md);
      padding: var(--space-sm) 0;
    }

    & tr::before {
      order: 1;
      width: 100%;
      content: '';
    }

    & td {
      max-width: 100%;
      padding: 0;
    }

    & td:empty {
      display: none;
    }

    & td:first-child {
      flex: 1 1 0;
      min-width: 0;
    }

    & td:not(:first-child, [data-chief]) {
      order: 2;
      color: var(--faded);
      font: var(--text-small) / 1.4 var(--mantine-font-family);

      &::before {
        content: attr(data-label) ': ';
      }
    }
  }
}
