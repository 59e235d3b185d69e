main {
  position: fixed;
  inset: 0;
  overflow: auto scroll;
  outline: none;
  touch-action: pan-x pan-y;
  -webkit-user-select: none;
  user-select: none;
}

/* Margins are shares of the width, so that a zoom scales every distance alike. */
section {
  position: relative;
  margin: 2.5%;
  aspect-ratio: var(--shape, 210 / 297);
  background: white;
  box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
}

/* A canvas is replaced in mid-pinch, and a touch ends with the element that it began on. */
canvas {
  position: absolute;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.damaged:empty::after {
  content: '\26A0';
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  font-size: 48px;
}
