.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-xxl);
}

.fields {
  width: 100%;
}

.thumbnail {
  max-width: 8rem;
  height: 3.5rem;
  border: 1px solid var(--rule);
  object-fit: contain;
}

.saving {
  position: sticky;
  bottom: calc(-1 * var(--space-xl));
  z-index: 2;
  width: 100%;
  padding: var(--space-md) 0;
  border-block: 1px solid var(--rule);
  background: var(--paper);
}

.preview {
  display: grid;
  gap: var(--space-md);
}

.preview iframe {
  width: 100%;
  height: clamp(24rem, 100vh - 15rem, 52rem);
  border: 1px solid var(--ink);
}

@media (min-width: 66rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 24.5rem;
  }

  .preview {
    position: sticky;
    top: var(--space-lg);
  }
}
