.dialog {
  width: 100%;
  max-width: none;
  height: 100dvh;
  max-height: none;
  padding: 0;
  border: 0;
  background: var(--paper);
  color: var(--ink);

  @media (min-width: 40rem) {
    width: 32rem;
    height: min(44rem, 90dvh);
    border: 1px solid var(--ink);
  }

  form {
    display: grid;
    grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
    height: 100%;

    > * {
      padding-inline: var(--space-lg);
    }
  }

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding-block: var(--space-sm);
    border-bottom: 3px double var(--edge);
  }

  fieldset {
    display: grid;
    grid-template-columns: 1fr auto;
    align-items: center;
    gap: var(--space-xs);
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
    border-top: 1px solid var(--rule);

    > :is(div, details) {
      grid-column: 1 / -1;
    }
  }

  legend {
    float: left;
    padding: 0;
  }

  summary {
    line-height: var(--target);
    cursor: pointer;
  }
}

.body {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding-block: var(--space-lg);
  overflow-y: auto;
  overscroll-behavior: contain;
}
