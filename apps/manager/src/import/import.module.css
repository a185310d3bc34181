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
  z-index: 2;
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

.actions {
  display: flex;
  gap: var(--space-sm);
  margin-left: auto;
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
  isolation: isolate;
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

.abreast {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(28rem, 100%), 1fr));
  align-items: start;
  gap: 0 var(--space-xxl);
}

.remarks {
  display: grid;
  gap: var(--space-sm);
  margin-top: var(--space-lg);

  &:empty {
    display: none;
  }
}

/* Scrolled to, it must clear the masthead. */
.anchor {
  scroll-margin-top: 9rem;
}

.list {
  margin: 0;
  padding: 0;
  font-size: var(--text-small);
  list-style: none;

  > li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: var(--space-md);
    min-height: 2.25rem;
    padding: var(--space-xs) 0;
    border-top: 1px solid var(--rule);
  }
  /* In line with the words beside the other lines' boxes. */
  .fixedLine,
  > .total {
    padding-left: calc(2 * var(--space-lg));
  }
  > .total {
    border-top-color: var(--edge);
    border-bottom: 3px double var(--edge);
    font: 600 var(--text-name) var(--serif);
  }
}

.grows {
  flex: 1;
}
.narrow {
  max-width: 40rem;
}
.name {
  font: 600 var(--text-body) var(--serif);
}
.caution,
.came {
  color: var(--caution);
}
.came {
  white-space: nowrap;
}

@media (width < 48rem) {
  /* Here the window scrolls, and the masthead would stick to a frame that does not. */
  main:has(.masthead) {
    overflow: visible;
  }
  .masthead {
    top: 0;
    font-size: var(--text-small);

    h2 {
      font-size: var(--text-title);
    }
  }
}
