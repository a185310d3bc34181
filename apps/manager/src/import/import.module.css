.page {
  flex: none;
  max-width: 76rem;
  overflow-wrap: anywhere;

  :where(p) {
    margin: 0;
  }
  small {
    color: var(--faded);
    font-size: var(--text-small);
  }
}

.faded {
  color: var(--faded);
}
.line {
  font-size: var(--text-small);
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.done {
  margin-bottom: var(--space-lg);
  color: var(--good);
  font-weight: 600;
}

.sources {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xl);
  margin-bottom: var(--space-lg);
}

.drop {
  display: flex;
  flex: 3 1 22rem;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-md);
  padding: var(--space-xxl) var(--space-xl);
  border: 1px dashed var(--edge);
  text-align: center;

  &[data-over] {
    border: 1px solid var(--accent);
    background: var(--wash);
  }
  h2 {
    font-size: var(--text-title);
  }
}

.paste {
  display: grid;
  flex: 2 1 18rem;
  gap: var(--space-sm);

  > button {
    justify-self: start;
  }
}

.masthead {
  position: sticky;
  z-index: 1;
  top: calc(-1 * var(--space-xl));
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm) var(--space-xl);
  padding: var(--space-sm) 0 var(--space-md);
  border-bottom: 3px double var(--edge);
  background: var(--paper);

  h1 {
    color: var(--faded);
    font: inherit;
  }
  h2 {
    font-size: var(--text-display);
  }
}

.failure {
  flex-basis: 100%;

  &:empty {
    display: none;
  }
}

.progress {
  display: grid;
  gap: var(--space-xs);

  progress {
    width: 100%;
    accent-color: var(--accent);
  }
}

.body {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm);
  margin: var(--space-xl) 0 var(--space-sm);

  > button {
    justify-self: start;
  }
}

.question {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--space-xl);
  padding-left: var(--space-md);
  border-left: 3px solid var(--caution);
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm) var(--space-lg);
  padding: var(--space-xs) 0;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(16.5rem, 1fr));
  gap: var(--space-lg) var(--space-md);
  margin: 0;
  padding: 0;
  list-style: none;

  strong,
  small {
    display: block;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--text-small);
  font-variant-numeric: tabular-nums;

  th,
  td {
    padding: var(--space-xs) var(--space-md) var(--space-xs) 0;
    text-align: left;
    vertical-align: top;
  }
  th {
    border-bottom: 1px solid var(--edge);
    color: var(--faded);
    font-size: var(--text-label);
    letter-spacing: 0.08em;
    text-transform: uppercase;
    white-space: nowrap;
  }
  tr:not([data-companion]) td {
    border-top: 1px solid var(--rule);
  }
  [data-fate='added'] {
    color: var(--good);
  }
  [data-fate='updated'] {
    color: var(--accent);
    font-weight: 600;
  }
  [data-fate='unchanged'],
  [data-fate='deleted'] {
    color: var(--faded);
  }
}

.table .choices {
  align-items: center;
  padding: 0;
}

.place {
  width: 1%;
  min-width: 3rem;
  color: var(--faded);
  white-space: nowrap;
}
.short {
  white-space: nowrap;
}
.undo {
  width: 30%;
}
.name {
  min-width: 13rem;
  font-family: var(--serif);
  font-size: var(--text-body);
  font-weight: 600;
}
.table .companion {
  padding-left: var(--space-lg);
}
.change {
  color: var(--ink);
  font-weight: 600;
}
.conflict {
  color: var(--caution);
  font-weight: 600;
}
