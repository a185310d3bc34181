.tools {
  padding-bottom: var(--space-lg);
}

.foot {
  margin-top: var(--space-sm);
  padding-top: var(--space-sm);
  border-top: 1px solid var(--rule);
}

.floor {
  display: grid;
  flex: 1 1 0;
  font-size: var(--text-small);
  grid-template: minmax(0, 1fr) / minmax(9rem, 17rem) minmax(0, 3fr);
  min-height: 20rem;
  border-top: 1px solid var(--rule);
}

:is(.unseated, .table)[data-hovered='true'] {
  outline: 2px dashed var(--accent);
  outline-offset: -4px;
  background: var(--wash);
}

.unseated {
  display: flex;
  flex-direction: column;
  padding: var(--space-sm) var(--space-md) 0 0;
  border-right: 3px double var(--edge);
}

.scroller {
  flex: 1;
  min-height: 0;
  overflow-y: auto;
}

.track {
  position: relative;

  > * {
    position: absolute;
    inset-inline: 0;
  }
}

.row {
  display: grid;
}

.table {
  min-height: 8rem;
  padding: var(--space-sm) var(--space-md) var(--space-md);
  border: solid var(--rule);
  border-width: 0 1px 1px 0;

  &[data-over='true'] .heading {
    border-color: var(--danger);
  }
}

.heading {
  display: flex;
  align-items: baseline;
  gap: var(--space-sm);
  margin-bottom: var(--space-xs);
  border-bottom: 1px solid var(--edge);
  color: var(--faded);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;

  h2 {
    flex: 1;
    min-width: 0;
    margin: 0;
    color: var(--ink);
    font: 600 var(--text-title) / 1.4 var(--serif);
  }

  button {
    display: block;
    min-width: var(--space-xxl);
    max-width: 100%;
    overflow: hidden;
    text-align: left;
    text-overflow: ellipsis;
  }

  strong {
    color: var(--danger);
  }

  svg {
    display: inline;
    width: 1em;
    height: 1em;
    vertical-align: -0.125em;
  }
}

.heading button,
.more {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;

  &:hover {
    color: var(--accent);
    text-decoration: underline;
  }
}

.sitters {
  display: flex;
  flex-wrap: wrap;
  padding-bottom: var(--space-xs);
  overflow-wrap: anywhere;

  &[data-found='true'] .party {
    color: var(--accent);
    text-decoration: underline;
  }
}

.party,
.person {
  min-height: var(--space-xl);
  padding: 0 var(--space-xs);
  outline-offset: -2px;
  line-height: var(--space-xl);
  cursor: grab;

  &:hover {
    background: var(--wash);
  }
}

.party {
  width: 100%;
  font-family: var(--serif);
  font-weight: 600;
}

.person,
.party small {
  color: var(--faded);
  font-size: var(--text-label);
}

.pairs {
  width: 100%;
  padding-block: var(--space-sm);
  border-block: 1px solid var(--rule);

  summary {
    color: var(--accent);
    font-weight: 600;
    cursor: pointer;
  }
}

.nothing {
  padding: var(--space-lg);
  color: var(--faded);
}

@media (pointer: coarse) {
  .party,
  .person {
    min-width: var(--touch-target);
    padding-block: var(--space-xs) var(--space-lg);
  }

  .party {
    padding-block: var(--space-md) var(--space-sm);
  }

  .sitters {
    border-bottom: 1px solid var(--rule);
  }
}

/* On a phone the page scrolls, and those without a table come above the tables. */
@media (width < 48rem) {
  .floor {
    display: block;
    flex: none;
  }

  .scroller {
    max-height: 80dvh;
  }

  .unseated {
    padding: var(--space-sm) 0;
    border-right: 0;
    border-bottom: 3px double var(--edge);

    .scroller {
      flex: none;
      max-height: 30dvh;
    }
  }

  .table {
    padding-inline: 0;
    border-right: 0;
  }
}
