.history {
  font-size: var(--text-small);
}

.day {
  margin: 0;
  padding-bottom: var(--space-xs);
  border-bottom: 1px solid var(--edge);
  color: var(--faded);
  font: inherit;
  font-size: var(--text-label);
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.entries {
  margin: 0 0 var(--space-xl);
  padding: 0;
  container-type: inline-size;
  list-style: none;

  > li {
    display: grid;
    grid-template-columns: 3rem minmax(0, 1fr) 11rem 5.5rem;
    align-items: baseline;
    gap: 0 var(--space-md);
    padding: var(--space-sm) 0;
    border-bottom: 1px solid var(--rule);
    overflow-wrap: anywhere;

    @container (width < 34rem) {
      grid-template-columns: 3rem minmax(0, 1fr) auto;

      .by {
        grid-area: 2 / 2;
      }
    }
  }

  time {
    color: var(--faded);
    font-variant-numeric: tabular-nums;
  }

  p {
    margin: 0;
  }

  del {
    color: var(--faded);
  }

  ins {
    color: var(--ink);
    font-weight: 600;
    text-decoration: none;
  }
}

.by,
.detail {
  color: var(--faded);
}

.mark {
  color: var(--caution);
  font-weight: 600;
}
