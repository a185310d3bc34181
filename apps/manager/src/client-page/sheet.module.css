.sheet {
  --gutter: var(--space-lg);
  --target: var(--touch-target);
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  max-width: 36rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 var(--gutter);
  font-size: var(--text-body);
  line-height: 1.4;
  overflow-wrap: anywhere;
}

/* Without specificity, so that any class beats these whatever the order of the style sheets. */
:where(.sheet) {
  :where(h1, h2, p, ul) {
    margin: 0;
    padding: 0;
  }

  h2 {
    font-size: var(--text-title);
  }

  :where(small) {
    color: var(--faded);
    font-size: var(--text-small);
  }

  :where(button) {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;

    &:active {
      background: var(--wash);
    }
  }
}

.sheet > header {
  position: relative;
}

/* People come back here to work, so the cover leaves more room than on an invitation. */
:root .sheet > header :global(.cover) {
  max-height: 9rem;
}

:root[data-style='romantic'] .sheet > header :global(.cover) {
  max-width: 9rem;
}

.language {
  position: absolute;
  inset: 0 var(--space-sm) auto auto;
  z-index: 1;
  min-height: var(--target);
  color: var(--faded);
  font-size: var(--text-small);

  span {
    padding: var(--space-xs) var(--space-sm);
    border-radius: var(--radius);
    background: var(--paper);
  }
}

.eyebrow {
  margin-bottom: var(--space-sm);
}

.eyebrow,
.sheet legend {
  color: var(--accent);
  font-size: var(--text-label);
  font-weight: 600;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.wide {
  gap: var(--space-sm);
  max-width: 90rem;
  padding-block: var(--space-sm);

  > header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
  }

  h1 {
    flex: 100 1 auto;
  }

  > header input {
    flex: 1 1 18rem;
  }
}
