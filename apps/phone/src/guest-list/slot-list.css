.slot-list {
  flex: 1;
  min-height: 0;
  position: relative;
}

/* Contained, and no flex item: the browser lays out new rows without visiting the rest of the page. */
.slot-list > div {
  position: absolute;
  inset: 0;
  contain: strict;
  overflow: hidden auto;
  overflow-anchor: none;
}

.slot-list > div > :first-child {
  box-sizing: border-box;
}

.slot-list > div > :first-child > * {
  width: 100%;
}
