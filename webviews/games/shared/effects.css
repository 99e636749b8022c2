.effects {
  position: fixed;
  inset: 0;
  z-index: 2;
  contain: strict;
  pointer-events: none;
}

.particle {
  position: absolute;
  width: 0.8rem;
  height: 0.8rem;
  margin: -0.4rem;
  border-radius: 30%;
  background: var(--tint-strong);
}

.particle:nth-child(3n) {
  border-radius: 50%;
  background: var(--white);
}

.burst {
  position: absolute;
  width: 6rem;
  height: 6rem;
  margin: -3rem;
  border: 0.4rem solid var(--white);
  border-radius: 50%;
  animation: burst 0.5s cubic-bezier(0.1, 0.8, 0.3, 1) forwards;
}

/* The dots are shadows of one element, so a burst in mid-play costs one layer and one animation. */
.burst::before {
  content: '';
  position: absolute;
  inset: calc(50% - 0.35rem);
  border-radius: 50%;
  box-shadow:
    4.2rem 0 var(--tint-strong-1),
    2.6rem 2.6rem var(--white),
    0 4.2rem var(--tint-strong-3),
    -2.6rem 2.6rem var(--tint-strong-6),
    -4.2rem 0 var(--tint-strong-4),
    -2.6rem -2.6rem var(--white),
    0 -4.2rem var(--tint-strong-5),
    2.6rem -2.6rem var(--tint-strong-6);
}

.label {
  position: absolute;
  padding: 0.15rem 0.6rem;
  border-radius: 1rem;
  background: var(--highlight);
  box-shadow: 0 0 0 2px var(--white);
  font-size: 1.125rem;
  white-space: nowrap;
  transform: translate(-50%, -50%);
  animation: float-up 0.8s ease-out forwards;
}

.toast {
  position: absolute;
  top: 4.5rem;
  left: 50%;
  display: flex;
  gap: 0.5rem;
  align-items: center;
  padding: 0.5rem 1rem;
  font-size: 1.25rem;
  white-space: nowrap;
  transform: translate(-50%, 0);
  animation: show-toast 1.4s forwards;
}

.toast img {
  width: 2.75rem;
  height: 2.75rem;
}

.is-reduced-motion :is(.label, .toast, .is-transient) {
  animation-name: fade-out !important;
}

@keyframes burst {
  0% {
    transform: scale(0.3);
  }
  50% {
    opacity: 1;
  }
  100% {
    opacity: 0;
    transform: scale(1.15) rotate(30deg);
  }
}

@keyframes float-up {
  0% {
    transform: translate(-50%, -50%) scale(0.5);
  }
  25% {
    transform: translate(-50%, -110%) scale(1.15);
  }
  70% {
    opacity: 1;
  }
  100% {
    opacity: 0;
    transform: translate(-50%, -220%);
  }
}

@keyframes show-toast {
  0% {
    transform: translate(-50%, 0) scale(0.3);
    animation-timing-function: var(--spring);
  }
  20%,
  85% {
    opacity: 1;
    transform: translate(-50%, 0);
  }
  100% {
    opacity: 0;
    transform: translate(-50%, -40%);
  }
}

@keyframes fade-out {
  70% {
    opacity: 1;
  }
  100% {
    opacity: 0;
  }
}
