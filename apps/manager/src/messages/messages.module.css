.page {
  max-width: 80rem;
  overflow-wrap: anywhere;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(24rem, 100%), 1fr));
  column-gap: var(--space-xxl);
  align-items: start;
}
.chat {
  margin: 0;
  padding: var(--space-lg);
  border-left: 2px solid var(--edge);
  background: var(--wash);
  white-space: pre-wrap;
}
.mail {
  display: grid;
  border: 1px solid var(--rule);

  header {
    display: grid;
    padding: var(--space-sm) var(--space-md);
    border-bottom: 1px solid var(--rule);
  }
  span {
    color: var(--faded);
    font-size: var(--text-small);
  }
  iframe {
    width: 100%;
    height: 44rem;
    border: 0;
  }
}
