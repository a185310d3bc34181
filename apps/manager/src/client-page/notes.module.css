.notes {
  position: sticky;
  top: 0;
  z-index: 1;
  max-height: 45vh;
  overflow-y: auto;

  &:empty {
    margin-top: calc(-1 * var(--space-md));
  }
}

.note,
.notice {
  padding: var(--space-sm) var(--space-md);
  border-left: 2px solid var(--caution);
  background: var(--wash);
  font-size: var(--text-small);
  list-style: none;
}

.notice {
  display: flex;
  align-items: center;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 var(--space-md);
  border-color: var(--danger);

  & > p {
    flex-basis: 100%;
    padding-block: var(--space-sm);
    font-weight: 600;
  }

  & > span {
    flex: 1 1 14rem;
  }
}

.toast {
  position: fixed;
  inset: auto var(--space-lg) calc(var(--target) + var(--space-xxl));
  max-width: 34rem;
  margin: 0 auto;
  text-align: center;
  pointer-events: none;

  & button {
    pointer-events: auto;
  }

  &:not(:empty) {
    display: flex;
    align-items: center;
    justify-content: space-around;
    gap: var(--space-md);
    min-height: var(--target);
    padding: var(--space-xs) var(--space-md);
    border: 1px solid var(--ink);
    background: var(--sheet);
  }
}
