.board {
  background: var(--paper);

  &:fullscreen {
    padding: var(--space-xl) var(--space-xxl);
    overflow: auto;
  }
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  gap: 0 var(--space-xxl);

  & section {
    padding-bottom: var(--space-sm);
  }
}

.lines {
  margin: 0;
  padding: 0;
  list-style: none;

  & li {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    padding: var(--space-xs) 0;
    overflow-wrap: anywhere;
  }

  & li + li {
    border-top: 1px solid var(--rule);
  }

  & li > div {
    flex: 1;
  }

  & small {
    display: block;
    color: var(--faded);
    font-size: var(--text-label);
  }

  & time {
    font-size: var(--text-small);
    font-variant-numeric: tabular-nums;
  }
}

.mark {
  margin-left: var(--space-sm);
  color: var(--caution);
}

.tables {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(6.5rem, 1fr));
  gap: var(--space-md) var(--space-lg);
  margin: 0;
  padding: 0;
  list-style: none;

  & li {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    overflow-wrap: anywhere;
  }

  & small {
    color: var(--faded);
  }
}

.progress {
  width: 100%;
  height: 3px;
  background: var(--rule);

  & > div {
    height: 100%;
    background: var(--good);
  }
}

@media (width < 64rem) {
  .columns {
    display: block;
  }
}
