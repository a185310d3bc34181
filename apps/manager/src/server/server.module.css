.good,
.fixed {
  display: flex;
  gap: var(--mantine-spacing-xs);
  align-items: center;
  margin: 0;
  font-size: var(--mantine-font-size-sm);
}

.good svg,
.fixed svg {
  flex: none;
}

.good {
  color: var(--good);
}

.fixed {
  color: var(--faded);
}

.finding {
  width: 100%;
  max-width: 44rem;
  overflow-wrap: anywhere;
}

.candidates {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-xl);
  margin: 0;
  padding: 0;
  list-style: none;
}
