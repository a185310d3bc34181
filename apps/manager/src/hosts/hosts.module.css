.table {
  & small {
    display: block;
    color: var(--faded);
  }

  & a:not([class]) {
    color: var(--accent);
  }

  & [data-numeric] {
    font-variant-numeric: lining-nums tabular-nums;
    text-align: right;
    white-space: nowrap;
  }

  & tfoot tr {
    border-top: 1px solid var(--rule);
    border-bottom: 3px double var(--edge);
  }

  & tfoot tr,
  & .name button {
    font: 600 var(--text-name) / 1.4 var(--serif);
  }

  & .wide {
    padding-left: var(--space-xl);
    white-space: nowrap;
  }
}

.name {
  overflow-wrap: anywhere;

  & button:hover {
    text-decoration: underline;
  }
}

.over {
  color: var(--danger);
}

/* On a phone each host is a few lines, with a label over each figure. */
@media (width < 62em) {
  .table {
    & tr {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
    }

    & th:nth-child(n + 3) {
      display: none;
    }

    & tr > :first-child {
      min-width: 2.5rem;
    }

    & .name {
      width: calc(100% - 3rem);
    }

    & [data-numeric] {
      flex: 1;
      align-self: start;
      padding-block: 0;
      text-align: left;
    }

    & .wide {
      flex: auto;
      padding-left: var(--table-horizontal-spacing, var(--mantine-spacing-xs));
    }

    & [data-label]::before {
      content: attr(data-label);
      display: block;
      color: var(--faded);
      font: var(--text-label) var(--mantine-font-family);
    }
  }
}
