.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm) var(--space-lg);
}

.settings {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(21rem, 100%), 1fr));
  gap: var(--space-md) var(--space-xl);
  padding: var(--space-md) 0 var(--space-lg);
  border-top: 1px solid var(--rule);
}

.sides {
  display: none;
}

.scroller {
  isolation: isolate;
  max-height: max(24rem, 100dvh - 22rem);
  border-block: 1px solid var(--edge);
  overflow: auto;

  /* A styled bar always shows, which is how one learns that there are more columns. */
  &::-webkit-scrollbar {
    width: var(--space-md);
    height: var(--space-md);
    background: var(--wash);
  }
  &::-webkit-scrollbar-thumb {
    border: 2px solid var(--wash);
    background: var(--edge);
  }
}

.table {
  min-width: 100%;
  border-spacing: 0;
  font-size: var(--text-small);
  font-variant-numeric: tabular-nums;

  th,
  td {
    padding: var(--space-xs) var(--space-sm);
    border-top: 1px solid var(--rule);
    font-weight: inherit;
    text-align: left;
    vertical-align: baseline;
  }
  thead th {
    position: sticky;
    z-index: 2;
    top: 0;
    padding-block: var(--space-sm);
    border-top: 0;
    border-bottom: 1px solid var(--edge);

    &:not(.cell) {
      z-index: 3;
    }
    p {
      overflow: hidden;
      font-weight: 600;
      text-overflow: ellipsis;
    }
    small {
      display: block;
    }
  }
  tr[aria-current] > * {
    background: var(--wash);
  }
}

/* The row's number and its result stay at the edges, and the file's own columns slide between them. */
.place,
.result {
  position: sticky;
  z-index: 1;
  background: var(--paper);
}

.place {
  left: 0;
  width: 1%;
  border-right: 1px solid var(--rule);
  color: var(--faded);
  white-space: nowrap;

  > span {
    display: inline-block;
    min-width: 3ch;
  }
}

.result {
  right: 0;
  width: 38%;
  min-width: min(24rem, 28vw);
  border-left: 3px double var(--edge);

  tr[data-role='companion'] > & {
    border-top-color: transparent;
  }
}

.cell {
  max-width: 15rem;
  border-right: 1px solid var(--rule);
  background: var(--sheet);
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;

  &[data-ignored],
  [data-empty] > & {
    background: var(--wash);
    color: var(--faded);
  }
  [data-role='struck'] > & {
    text-decoration: line-through;
  }
}

.mark {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: 1.5rem;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
  text-align: left;
  cursor: pointer;

  thead & {
    width: max-content;
    max-width: 14rem;
    white-space: normal;
  }
  &:hover {
    text-decoration: underline;
  }
  tbody & {
    color: var(--faded);
  }
  [data-empty] & {
    color: var(--caution);
  }
}

.menu {
  overflow-y: auto;

  [aria-current='true'] {
    font-weight: 600;
  }
}

.groups {
  width: min(52rem, 100vw - var(--space-xxl));
  max-width: 100%;
  columns: 12rem;
  column-gap: 0;

  > * {
    break-inside: avoid;
    padding-bottom: var(--space-sm);
  }
}

.person {
  b {
    font: 600 var(--text-body) var(--serif);
  }
  &[data-companion] {
    padding-left: var(--space-lg);

    b {
      font: inherit;
    }
  }
  [data-fate] {
    float: right;
    margin-left: var(--space-sm);
    color: var(--faded);
  }
  [data-fate='added'] {
    color: var(--good);
  }
  [data-fate='updated'],
  [data-fate='fewer'] {
    color: var(--accent);
  }
}

.dropped {
  display: flex;
  justify-content: space-between;
  gap: var(--space-sm);
  padding: var(--space-xs) 0 var(--space-xs) var(--space-lg);
  color: var(--caution);
}

.changed,
.kept {
  font-weight: 600;
}
.kept,
.warning {
  color: var(--caution);
}

/* A phone has room for the file or for its result. */
@media (width < 48rem) {
  .sides {
    display: block;
  }
  [data-side='result'] .cell,
  [data-side='file'] .result {
    display: none;
  }
  .place {
    left: auto;
  }
  .mark {
    min-height: var(--touch-target);
  }
  .scroller[data-side='result'] {
    max-height: none;

    thead {
      display: none;
    }
    :is(.place, .result) {
      display: block;
      width: auto;
      padding: 0;
      border-inline: 0;
    }
    .result {
      padding-bottom: var(--space-md);
      border-top: 0;
    }
  }
}
