.room {
  display: grid;
  flex: 1 1 0;
  grid-template: minmax(0, 1fr) / 14rem minmax(0, 1fr);
  min-height: 26rem;
  border-top: 1px solid var(--rule);
  font-size: var(--text-small);
}

.people,
.floor {
  display: flex;
  flex-direction: column;
}

.people {
  border-right: 3px double var(--edge);

  > section {
    flex: 1 1 0;
    min-height: 0;
    border-right: 0;
  }
}

.chosen {
  max-height: 60%;
  overflow-y: auto;
  border-top: 3px double var(--edge);

  > section {
    padding-left: 0;
    border: 0;
  }
}

.tools {
  padding: var(--space-sm) 0 var(--space-sm) var(--space-md);
  overflow-x: auto;
  border-bottom: 1px solid var(--rule);

  > * {
    flex: none;
  }
}

.canvas {
  --xy-background-color: var(--paper);
  --xy-selection-background-color: transparent;
  --xy-selection-border: 1px dashed var(--accent);
  --xy-attribution-background-color: var(--paper);
  flex: 1 1 0;
  min-height: 0;

  a {
    color: var(--faded);
  }

  /* From here to the chairs, lengths are the plan's centimetres. */
  :global(.react-flow__node):is(:global(.selected), :focus-visible) {
    outline: 6px solid var(--accent);
    outline-offset: 6px;
  }

  [data-target] {
    outline: 8px dashed var(--accent);
  }
}

.piece {
  width: 100%;
  height: 100%;
}

.middle {
  position: absolute;
  top: 50%;
  left: 50%;
  /* A chair is 1em across. */
  font-size: 44px;

  > * {
    position: absolute;
    overflow: visible;
  }

  > .chair {
    position: absolute;
    margin: -0.5em;
  }
}

.chair {
  position: relative;
  flex: none;
  width: 1em;
  height: 1em;
  border: 0.09em solid var(--edge);
  border-radius: 50%;
  background: var(--sheet) padding-box;

  &[draggable] {
    cursor: grab;
  }

  &[data-marks] {
    border: 0 solid transparent;
    background-color: var(--edge);
  }

  &[data-marks~='child'] {
    border-width: 0.18em;
  }

  &[data-marks~='awaited']::before {
    content: '?';
    position: absolute;
    inset: 0;
    display: grid;
    place-content: center;
    color: var(--sheet);
    font-size: 0.8em;
    font-weight: 700;
  }

  &[data-marks~='field']::after {
    content: '';
    position: absolute;
    top: -0.15em;
    right: -0.15em;
    width: 0.5em;
    height: 0.5em;
    outline: 0.07em solid var(--paper);
    background: var(--ink);
    transform: rotate(45deg);
  }

  &[data-marks~='found'] {
    outline: 0.16em solid var(--accent);
    outline-offset: 0.08em;
  }
}

.warning {
  padding: 0 0.3em;
  background: var(--danger);
  color: var(--paper);
  font-size: 0.7em;
  white-space: nowrap;
  transform: translate(-50%, 1.3em);
}

.canvas .handle {
  width: var(--space-sm);
  height: var(--space-sm);
}

.zoom {
  display: grid;
  margin: var(--space-sm);
  border: 1px solid var(--edge);
  background: var(--sheet);

  button {
    display: grid;
    place-items: center;
    width: var(--target, var(--space-xxl));
    height: var(--target, var(--space-xxl));
    border: 0;
    background: none;
    color: inherit;
    cursor: pointer;

    &:hover {
      background: var(--wash);
    }
  }
}

.key,
.key ul {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs) var(--space-lg);
}

.key {
  padding: var(--space-sm) 0 0 var(--space-md);
  border-top: 1px solid var(--rule);

  ul {
    width: 100%;
    margin: 0;
    padding: 0;
    color: var(--faded);
  }

  label,
  li {
    display: flex;
    align-items: center;
    gap: var(--space-xs);
  }

  label,
  select {
    min-height: var(--target, var(--space-xl));
  }

  input {
    accent-color: var(--accent);
  }

  select {
    max-width: 12rem;
    border: 1px solid var(--edge);
    border-radius: var(--radius);
    background: var(--sheet);
    color: inherit;
    font: inherit;
  }
}

/* Only the client's page shows the plan this narrow. The page scrolls, and the plan comes first. */
@media (width < 48rem) {
  .room,
  .people {
    display: flex;
    flex: none;
    flex-direction: column-reverse;
    border-right: 0;
  }

  .people > section {
    flex: none;
  }

  .chosen {
    max-height: none;
  }

  .canvas {
    flex: none;
    height: 42dvh;
  }

  .floor {
    display: contents;
  }

  .zoom {
    grid-auto-flow: column;
    margin-left: 0;
  }

  .key {
    order: -1;
    padding: var(--space-sm) 0;
  }
}
