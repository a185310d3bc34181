.page {
  max-width: 76rem;
  overflow-wrap: anywhere;

  h1,
  h2 {
    margin: 0;
    font-family: var(--serif);
    font-weight: 600;
    font-variant-numeric: lining-nums;
  }
  h1 {
    margin-bottom: var(--space-lg);
    font-size: var(--text-title);
  }
  h2 {
    font-size: var(--text-name);
  }
  p {
    margin: 0;
  }
  small {
    color: var(--faded);
    font-size: var(--text-small);
  }
  a {
    color: var(--accent);
  }
  input {
    accent-color: var(--accent);
  }

  select,
  textarea {
    box-sizing: border-box;
    width: 100%;
    padding: var(--space-sm);
    border: 1px solid var(--edge);
    border-radius: var(--radius);
    background: var(--sheet);
    color: var(--ink);
    font: inherit;
  }
}

.button,
.main {
  position: relative;
  justify-self: start;
  padding: var(--space-sm) var(--space-lg);
  border: 1px solid var(--edge);
  border-radius: var(--radius);
  background: none;
  color: var(--ink);
  font: inherit;
  white-space: nowrap;
  cursor: pointer;

  &:hover {
    background: var(--wash);
  }
  &:disabled {
    opacity: 0.5;
    cursor: default;
  }
  &:focus-visible,
  &:has(:focus-visible) {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
  &[aria-pressed='true'] {
    border-color: var(--ink);
    background: var(--ink);
    color: var(--paper);
  }
  &[data-danger] {
    border-color: var(--danger);
    color: var(--danger);
  }
}

.main,
.main:hover {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
}
.unseen {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
.faded {
  color: var(--faded);
}
.line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.problem,
.page .problem,
.page .done {
  flex-basis: 100%;
  margin: var(--space-sm) 0;
  padding: var(--space-sm) var(--space-md);
  border-left: 3px solid;
  color: var(--danger);
}
.page .done {
  margin-bottom: var(--space-lg);
  color: var(--good);
  font-weight: 600;
}

.page > .line {
  margin-top: var(--space-md);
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
  grid-template-rows: auto minmax(10rem, 1fr) auto;
  gap: var(--space-sm);

  textarea {
    resize: vertical;
  }
}

.masthead {
  position: sticky;
  z-index: 1;
  top: 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm) var(--space-xl);
  padding: var(--space-sm) 0 var(--space-md);
  border-bottom: 3px double var(--edge);
  background: var(--paper);

  h2 {
    font-size: var(--text-display);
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
}

.question {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--space-xl);
  padding-left: var(--space-md);
  border-left: 3px solid var(--caution);
}

.choice {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xs) var(--space-sm) var(--space-xs) 0;
  white-space: nowrap;
  cursor: pointer;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(12.5rem, 1fr));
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
  select {
    margin: var(--space-xs) 0;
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
    vertical-align: baseline;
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
  .button {
    padding-block: var(--space-xs);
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
  font-family: var(--serif);
  font-size: var(--text-body);
}
.change {
  color: var(--ink);
  font-weight: 600;
}
.conflict {
  color: var(--caution);
  font-weight: 600;
}
