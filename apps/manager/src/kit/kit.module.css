.header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: var(--space-sm);
  margin-bottom: var(--space-lg);
  padding-bottom: var(--space-md);
  border-bottom: 3px double var(--edge);

  & > div:first-child {
    flex: 1 1 16rem;
  }
}

.hint {
  max-width: 44rem;
  margin: var(--space-xs) 0 0;
  color: var(--faded);
  font-size: var(--text-small);
}

.section {
  padding: var(--space-lg) 0 var(--space-xl);

  & + & {
    border-top: 1px solid var(--rule);
  }

  & > header {
    margin-bottom: var(--space-md);
  }
}

.centred {
  display: grid;
  justify-items: center;
  gap: var(--space-md);
  max-width: 32rem;
  margin: 0 auto;
  padding: var(--space-xxl) var(--space-lg);
  color: var(--faded);
  text-align: center;

  & h2 {
    color: var(--ink);
    font-size: var(--text-title);
  }
}

.banner {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-sm);
  margin-bottom: var(--space-md);
  padding: var(--space-sm) 0;
  border-block: 1px solid;
  font-size: var(--text-small);

  & > span {
    flex: 1;
  }
}

.front {
  max-width: 25rem;
  margin: 0 auto;
  padding: 12vh var(--space-xl) var(--space-xl);

  & > header {
    margin-bottom: var(--space-xl);
    padding-bottom: var(--space-xl);
    border-bottom: 3px double var(--edge);
    text-align: center;
  }

  & h1 {
    font-size: var(--text-display);
    overflow-wrap: anywhere;
  }
}
