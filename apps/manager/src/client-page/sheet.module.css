.sheet {
  --target: var(--touch-target);
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  max-width: 36rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 var(--space-lg);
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

.masthead {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding-bottom: var(--space-md);
  color: var(--faded);
  text-align: center;

  h1 {
    color: var(--ink);
    font: 600 var(--text-display) / 1.15 var(--serif);
    text-wrap: balance;
  }
}

.language {
  justify-self: end;
  min-height: var(--target);
  font-size: var(--text-small);
}

.ornament {
  display: grid;
  place-items: center;
  width: 8rem;
  margin-bottom: var(--space-sm);
  background: linear-gradient(var(--edge), var(--edge)) center / 100% 1px no-repeat;

  &::before {
    content: '';
    width: var(--space-sm);
    height: var(--space-sm);
    outline: var(--space-sm) solid var(--paper);
    background: var(--accent);
    rotate: 45deg;
  }
}

.eyebrow,
.sheet legend {
  color: var(--accent);
  font-size: var(--text-label);
  font-weight: 600;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}
