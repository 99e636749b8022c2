.item {
  --size: 17;
  border-radius: 50%;
}

.item img {
  width: 100%;
}

.item.is-gift {
  --size: 24;
  padding: calc(4 * var(--unit));
  background: radial-gradient(closest-side, var(--white), var(--highlight) 55%, #ffd45200);
}

.item.is-hazard {
  --size: 19;
  padding: calc(2 * var(--unit));
  border: calc(1.2 * var(--unit)) dashed var(--danger);
  background: var(--tint-3);
}

.catcher {
  --size: 28;
  z-index: 1;
}

.catcher-picture {
  width: 100%;
  transform-origin: 50% 85%;
  will-change: transform;
}

.catcher.is-dizzy .catcher-picture {
  opacity: 0.55;
}

.dizzy {
  position: absolute;
  top: -25%;
  left: 22%;
  display: none;
  width: 56%;
  animation: sway 0.2s ease-in-out infinite alternate;
}

.catcher.is-dizzy .dizzy {
  display: block;
}

@keyframes sway {
  from {
    transform: rotate(-16deg);
  }
  to {
    transform: rotate(16deg);
  }
}
