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
  overflow-wrap: anywhere;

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

.marks {
  margin: var(--space-md) 0;
  columns: 20rem;

  & > * {
    padding: var(--space-xs) 0;
    break-inside: avoid;
  }
}

@media (width < 64rem) {
  .columns {
    display: block;
  }
}
