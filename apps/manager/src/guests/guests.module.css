.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 30rem;
}

:is(.page, .person) [data-tone] {
  color: var(--faded);

  &:is([data-tone='present'], [data-tone='confirmed']) {
    color: var(--good);
  }

  &[data-tone='declined'] {
    color: var(--danger);
  }

  & svg {
    vertical-align: -2px;
  }
}

/* Toasts rise above the totals and the bar for a selection. */
body:has(.totals) :global(.mantine-Notifications-root) {
  translate: 0 -8rem;
}

.counters {
  display: flex;
  flex-wrap: wrap;
  gap: 0 min(var(--space-xl), 2.5vw);
  margin: 0;
  text-align: end;

  & dd {
    margin: 0;
    font-size: var(--text-title);
    line-height: 1.1;
  }
}

.quickAdd {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: var(--space-sm);
}

.tools,
.bulk,
.bulk form,
.totals {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.tools {
  margin: var(--space-md) 0;

  & > :first-child {
    flex: 0 1 22rem;
  }
}

.sheet {
  flex: 1 1 0;
  min-height: 12rem;
}

.grid {
  --rdg-color: var(--ink);
  --rdg-background-color: var(--sheet);
  --rdg-header-background-color: var(--paper);
  --rdg-row-hover-background-color: var(--paper);
  --rdg-row-selected-background-color: var(--wash);
  --rdg-row-selected-hover-background-color: var(--wash);
  --rdg-border-color: var(--rule);
  --rdg-selection-color: var(--accent);
  --rdg-checkbox-focus-color: var(--accent);
  --rdg-font-size: var(--text-small);
  block-size: 100%;
  accent-color: var(--accent);

  /* The page's focus ring lies outside its element, where the next cells would cover it. */
  & [role='gridcell'] {
    outline-offset: -2px;
  }

  & :global(.rdg-cell-dragged-over),
  & .inRange {
    background: var(--wash);
  }

  & :global(.rdg-header-sort-name) {
    text-overflow: ellipsis;
  }

  & input[type='checkbox'] {
    inline-size: 1rem;
    block-size: 1rem;
  }
}

.name {
  display: flex;
  align-items: center;
  gap: var(--space-xs);

  &[data-indented] {
    padding-left: var(--space-lg);
  }

  & > span {
    flex: 1;
    overflow: hidden;
    text-overflow: ellipsis;
  }

  & :is(i, small) {
    color: var(--faded);
  }

  & button {
    display: grid;
    padding: var(--space-xs);
    border: 0;
    background: none;
    color: var(--edge);
    cursor: pointer;

    &:hover {
      color: var(--accent);
    }
  }
}

.editor {
  display: block;
  width: 100%;
  height: 100%;
  padding: var(--space-xs) var(--space-sm);
  border: 0;
  background: var(--sheet);
  color: var(--ink);
  font: inherit;
  outline-offset: -2px;
  overflow: hidden;
  resize: none;
}

.bulk {
  padding: var(--space-sm) var(--space-md);
  background: var(--wash);
  font-size: var(--text-small);
}

.totals {
  justify-content: space-between;
  min-height: 3rem;
  padding-top: var(--space-sm);
  border-top: 3px double var(--edge);

  & output span {
    margin-left: var(--space-sm);
    color: var(--faded);
    font-size: var(--text-small);
  }
}

.person {
  padding: var(--space-md) 0;
  border-bottom: 1px solid var(--rule);

  & > header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: var(--space-sm);
    font-size: var(--text-small);
  }

  & h3 {
    flex: 1 1 9rem;
    overflow-wrap: anywhere;
  }
}

.inputs {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(11rem, 1fr));
  gap: var(--space-md);
  margin-top: var(--space-md);
}
