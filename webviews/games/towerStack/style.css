.tower {
  --floor-height: calc(12.5 * var(--unit));
  position: absolute;
  inset: 0;
  transform: translateY(calc(var(--scrolled-floors) * var(--floor-height)));
  transition: transform 0.5s ease-out;
}

.block {
  position: absolute;
  bottom: calc(8% + var(--floor) * var(--floor-height));
  left: calc((var(--center-x) - var(--width) / 2) * 100 * var(--unit));
  display: grid;
  place-content: center;
  width: calc(var(--width) * 100 * var(--unit));
  height: var(--floor-height);
  border-radius: calc(2.5 * var(--unit));
  /* A row of half circles hangs from a light band, like icing or roof tiles. */
  background:
    linear-gradient(var(--tint) 20%, #0000 0),
    radial-gradient(50% 20% at 50% 18%, var(--tint) 94%, #0000) center / calc(6 * var(--unit)) 100%,
    var(--tint-strong);
  box-shadow: inset 0 -4px 0 var(--shadow);
  transform-origin: bottom;
}

.block img {
  width: calc(9.5 * var(--unit));
}

.tower .crane {
  inset: 0 auto 0 0;
  width: 0;
  height: 100%;
}

.crane .block {
  margin-bottom: calc(2.5 * var(--unit));
  outline: 3px solid var(--white);
}

.offcut {
  animation: fall 0.7s ease-in forwards;
}

.offcut img {
  display: none;
}

.drop-button {
  position: absolute;
  inset: 0;
  width: 100%;
}

@keyframes fall {
  to {
    opacity: 0;
    transform: translate(calc(var(--side) * 14 * var(--unit)), calc(70 * var(--unit)))
      rotate(calc(var(--side) * 70deg));
  }
}
