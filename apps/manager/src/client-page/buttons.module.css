.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  padding-block: var(--space-md) max(var(--space-md), env(safe-area-inset-bottom));
  border-top: 1px solid var(--rule);

  > button {
    flex: 1 1 auto;
  }

  > p {
    width: 100%;
  }
}

.button,
.main,
.danger,
.plain {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-width: var(--target);
  min-height: var(--target);
  padding: 0 var(--space-lg);
  border: 1px solid var(--edge);
  border-radius: var(--radius);
  font-weight: 600;

  &:disabled {
    opacity: 0.5;
  }
}

.main,
button.main:active {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.main:active,
[aria-busy='true'] .main {
  opacity: 0.8;
}

.danger {
  color: var(--danger);
}

.plain {
  padding: 0;
  border: 0;
  color: var(--accent);
}
