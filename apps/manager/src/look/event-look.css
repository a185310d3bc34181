/* The masthead of the guest's, client's and hosts' pages, in each of an event's styles. */
:root {
  --lettering: var(--serif);
  --lettering-style: normal 600;
  --lettering-scale: 1;
  /* A title's average letter, in ems. */
  --letter-width: 0.56;
}

.masthead {
  margin: 0 calc(-1 * var(--gutter));
  padding: 0 var(--gutter) var(--space-xl);
  color: var(--faded);
  text-align: center;
}
.masthead h1 {
  /* Smaller where a word such as "Confraternização" would otherwise be broken. */
  --fitting: calc((100vw - 2 * var(--gutter)) / var(--longest-word, 1) / var(--letter-width));
  --title-size: clamp(var(--text-name), var(--fitting), var(--text-display) * var(--lettering-scale));
  margin-bottom: var(--space-md);
  color: var(--ink);
  font: var(--lettering-style) var(--title-size) / 1.12 var(--lettering);
  font-variant-numeric: lining-nums;
  text-wrap: balance;
}
.masthead .cover {
  display: block;
  width: calc(100% + 2 * var(--gutter));
  aspect-ratio: 3 / 2;
  margin: 0 calc(-1 * var(--gutter));
  background: var(--wash);
  object-fit: cover;
}
.masthead .titles {
  padding-top: var(--space-xxl);
}

.ornament {
  position: relative;
  width: 9rem;
  margin: 0 auto var(--space-xl);
  border-top: 1px solid var(--edge);
}
.ornament::after {
  content: '';
  position: absolute;
  inset: -5px auto auto calc(50% - 4px);
  width: 8px;
  height: 8px;
  transform: rotate(45deg);
  background: var(--accent);
  box-shadow: 0 0 0 var(--space-sm) var(--paper);
}

/* Romantic: an arched picture, italics and round corners. */
:root[data-style='romantic'] {
  --lettering: 'Cormorant Garamond', Georgia, serif;
  --lettering-style: italic 600;
  --lettering-scale: 1.3;
  --letter-width: 0.44;
  --radius: 1.5rem;
}
[data-style='romantic'] .masthead .cover {
  width: min(100%, 22rem);
  aspect-ratio: 1;
  margin: 0 auto;
  padding: var(--space-sm);
  border: 1px solid var(--accent);
  border-radius: 50% 50% 0 0;
  background-clip: content-box;
}
[data-style='romantic'] .masthead {
  padding-top: var(--space-xl);
}
[data-style='romantic'] .ornament::after {
  width: 12px;
  height: 12px;
  margin: -2px;
  border-radius: 100% 0;
}
:is([data-style='romantic'], [data-style='formal']) .masthead h1 {
  color: var(--accent);
}

/* Formal: engraved capitals in a frame, on a ground that is always dark. */
:root[data-style='formal'] {
  --lettering: Cinzel, Georgia, serif;
  --lettering-scale: 0.84;
  --letter-width: 0.86;
  --radius: 0px;
}
[data-style='formal'] .masthead .titles {
  margin-top: var(--space-xl);
  padding: var(--space-xxl) var(--space-lg) var(--space-xl);
  border: 4px double var(--accent);
}
[data-style='formal'] .masthead .cover + .titles {
  position: relative;
  margin-top: calc(-1 * var(--space-xxl));
  background: var(--paper);
}
[data-style='formal'] .masthead h1 {
  letter-spacing: 0.04em;
  line-height: 1.25;
}

/* Festive: a poster, in the event's colour at its full strength. */
:root[data-style='festive'] {
  --lettering: 'Archivo Black', system-ui, sans-serif;
  --lettering-style: normal 400;
  --lettering-scale: 0.96;
  --letter-width: 0.78;
  --radius: 0.625rem;
}
[data-style='festive'] .masthead {
  padding-bottom: calc(var(--space-xxl) + var(--space-lg));
  background: var(--banner);
  color: var(--on-banner);
  clip-path: polygon(0 0, 100% 0, 100% calc(100% - var(--space-xxl)), 0 100%);
  text-align: start;
}
[data-style='festive'] .masthead :is(h1, p) {
  color: inherit;
}
[data-style='festive'] .masthead h1 {
  letter-spacing: -0.02em;
  text-transform: uppercase;
}
[data-style='festive'] .ornament {
  display: none;
}
