/* A venue's plan is black on white, which on a dark ground would be a grey slab. */
@media screen and (prefers-color-scheme: dark) {
  .picture {
    filter: invert(1) hue-rotate(180deg);
  }
}
