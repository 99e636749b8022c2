.card {
  position: relative;
  animation: pop-in 0.35s var(--spring) calc(var(--index) * 25ms) backwards;
}

.card:active {
  transform: translateY(3px);
}

.card-back,
.card-face {
  position: absolute;
  inset: 4px 4px 8px;
  display: grid;
  place-items: center;
  border-radius: calc(var(--cell) * 0.18);
  /* One side turns edge-on before the other starts to turn into view. */
  transition: transform 0.12s ease-in;
}

.card-back {
  background:
    radial-gradient(circle closest-side, #ffb27d 68%, #0000 70%),
    radial-gradient(circle, #ffb27d 14%, #0000 18%) center / 1rem 1rem,
    var(--primary);
  box-shadow: 0 4px 0 var(--primary-edge);
}

.card-back img {
  width: 40%;
}

.card-face img {
  width: 74%;
}

.card-face,
.is-face-up .card-back {
  transform: scaleX(0);
}

.card:not(.is-face-up) .card-back,
.is-face-up .card-face {
  transform: none;
  transition: transform 0.22s var(--spring) 0.12s;
}

.is-matched .card-face {
  background: var(--tint-4);
  box-shadow: 0 4px 0 var(--tint-strong-4);
}

.is-matched .card-face img {
  animation: celebrate 0.5s ease-out 0.2s;
}

@keyframes celebrate {
  40% {
    transform: scale(1.3) rotate(-10deg);
  }
  70% {
    transform: scale(0.95) rotate(5deg);
  }
}
