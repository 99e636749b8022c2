.hud {
  display: grid;
  flex: none;
  grid-template-columns: 5.6rem 1fr 5.6rem;
  gap: 0.5rem;
  align-items: center;
  min-height: 2.75rem;
}

.counter {
  display: flex;
  gap: 0.25rem;
  align-items: center;
  justify-content: center;
  height: 2.5rem;
  font-size: 1.125rem;
  font-variant-numeric: tabular-nums;
  /* A layer of its own keeps a new value from repainting the page. */
  contain: layout size;
  will-change: transform;
}

.counter img {
  width: 1.5rem;
  height: 1.5rem;
}

.counter.is-low {
  background: var(--tint-3);
  color: var(--danger);
}

.status {
  display: flex;
  justify-content: center;
  min-width: 0;
}

.progress {
  width: min(100%, 10rem);
  font-size: 0.8125rem;
  text-align: center;
  white-space: nowrap;
}

.is-puzzle .progress {
  color: var(--white);
}

.progress-bar {
  height: 0.625rem;
  margin-top: 0.3rem;
  overflow: hidden;
  border-radius: 1rem;
  background: var(--primary-edge);
}

.is-puzzle .progress-bar {
  background: var(--secondary-edge);
}

.progress-bar::before {
  content: '';
  display: block;
  width: calc(var(--progress) * 100%);
  height: 100%;
  border-radius: inherit;
  background: var(--highlight);
}

.overlay {
  position: fixed;
  inset: 0;
  z-index: 3;
  display: grid;
  place-items: center;
  pointer-events: none;
}

.countdown {
  display: grid;
  place-items: center;
  width: 8rem;
  height: 8rem;
  border-radius: 50%;
  color: var(--primary-text);
  font-size: 4.5rem;
  animation: pop-in 0.35s var(--spring);
}

.countdown,
.ending {
  box-shadow:
    0 4px 0 var(--tile-edge),
    0 12px 40px var(--shadow);
}

.ending {
  display: grid;
  gap: 0.25rem;
  justify-items: center;
  padding: 0 2rem 1.25rem;
  border-radius: var(--card-radius);
  font-size: 1.875rem;
  animation: pop-in 0.45s var(--spring) 0.25s backwards;
}

.ending img {
  width: 6rem;
  height: 6rem;
  margin-top: -2.5rem;
}

.ending small {
  color: var(--text-secondary);
  font-size: 1rem;
}
