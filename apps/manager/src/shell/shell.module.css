.event {
  display: grid;
  grid-template-columns: 13.5rem minmax(0, 1fr);
  height: 100dvh;
}

.main {
  display: flex;
  flex-direction: column;
  padding: var(--space-xl);
  overflow: auto;
}

.side {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-xl) var(--space-lg) var(--space-lg);
  border-right: 1px solid var(--rule);
  overflow-y: auto;
  scroll-padding-bottom: 5rem;

  /* It says whether work is saved, so it stays in view on a short screen. */
  & footer {
    position: sticky;
    bottom: calc(-1 * var(--space-lg));
    padding-block: var(--space-sm);
    background: var(--paper);
    display: grid;
    justify-items: start;
    gap: var(--space-sm);
    margin-top: auto;
  }
}

.back {
  display: flex;
  align-items: center;
  text-decoration: none;
}

.masthead {
  padding-bottom: var(--space-md);
  border-bottom: 3px double var(--edge);

  & p {
    margin: 0;
    font-size: var(--text-name);
    line-height: 1.25;
    overflow-wrap: anywhere;
  }

  & small {
    color: var(--faded);
    font-size: var(--text-label);
  }
}

.links > div + div {
  margin-top: var(--space-xs);
  padding-top: var(--space-xs);
  border-top: 1px solid var(--rule);
}

.links p {
  margin: var(--space-xs) var(--space-sm) 0;
}

.links a {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-sm);
  color: var(--ink);
  font-size: var(--text-small);
  text-decoration: none;
  white-space: nowrap;

  &[data-under] {
    padding-block: var(--space-xs);
    padding-left: var(--space-xl);
    white-space: normal;
  }

  &:hover,
  &[aria-current] {
    background: var(--wash);
  }

  &[aria-current] {
    color: var(--accent);
    font-weight: 600;
  }
}

.status {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  color: var(--faded);
  font-size: var(--text-label);

  &[data-standing='paused'] {
    color: var(--caution);
    font-weight: 600;
  }
}

.home {
  max-width: 58rem;
  margin: 0 auto;
  padding: var(--space-xl);

  & > header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin-bottom: var(--space-xxl);

    & > a {
      font-size: var(--text-name);
      text-decoration: none;
    }
  }
}

@media (width < 48rem) {
  .event {
    display: block;
    height: auto;
  }

  .main {
    min-height: 85dvh;
    padding: var(--space-lg);
  }

  .side {
    padding: var(--space-lg) var(--space-lg) var(--space-sm);
    border-right: 0;

    & footer {
      position: static;
      display: flex;
      justify-content: space-between;
    }
  }

  .links {
    display: flex;
    overflow-x: auto;
  }

  .links > div {
    display: contents;
  }

  .links p {
    display: none;
  }

  .links a[data-under] {
    white-space: nowrap;
    padding: var(--space-sm);
  }
}
