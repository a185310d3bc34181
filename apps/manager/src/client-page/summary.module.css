.arrivals {
  display: grid;
  gap: var(--space-xs);
  padding-bottom: var(--space-md);
  border-bottom: 1px solid var(--rule);

  h2 {
    color: var(--good);
    font-variant-numeric: lining-nums;
    text-align: center;
  }
}

p.vip {
  gap: var(--space-md);
  border-color: var(--caution);
}

.totals {
  border-bottom: 1px solid var(--rule);

  summary {
    color: var(--accent);
    font-weight: 600;
    line-height: var(--target);
    cursor: pointer;
  }

  table {
    width: 100%;
    border-collapse: collapse;
    font-variant-numeric: tabular-nums;
    text-align: right;
  }

  th,
  td {
    padding: var(--space-xs) 0 var(--space-xs) var(--space-md);
    white-space: nowrap;
  }

  thead th {
    color: var(--faded);
    font-size: var(--text-label);
  }

  tbody tr {
    border-top: 1px solid var(--rule);
  }

  tbody th {
    width: 100%;
    padding-left: 0;
    font-weight: 400;
    text-align: left;
    white-space: normal;
  }
}

.invitation {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) 0;
  border-top: 1px solid var(--rule);

  > span {
    display: grid;
    flex: 1;
  }

  a {
    color: inherit;
    text-decoration: none;
  }
}
