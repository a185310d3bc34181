.rows {
  overflow-anchor: none;
  list-style: none;

  li {
    border-bottom: 1px solid var(--rule);
  }
}

.row {
  display: grid;
  width: 100%;
  min-height: var(--target);
  padding: var(--space-md) 0;
  text-align: left;
}

.line {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-md);

  small {
    display: inline-block;
  }
}

.guest {
  font: 600 var(--text-name) / 1.35 var(--serif);
}

.answer {
  flex: none;

  &[data-answer='confirmed'] {
    color: var(--good);
  }

  svg {
    display: inline;
    width: 1em;
    height: 1em;
    vertical-align: -0.125em;
  }
}

.unsent {
  color: var(--caution);
}

.search,
.ticking {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.ticking input {
  flex: none;
  width: var(--space-xl);
  height: var(--space-xl);
  accent-color: var(--accent);
}
