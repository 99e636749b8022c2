.words {
  display: grid;
  flex: none;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 0.625rem 0.375rem;
  margin: 0 0 0.25rem;
  padding: 0;
}

.word {
  display: flex;
  gap: 0.15rem;
  align-items: center;
  justify-content: center;
  height: 1.75rem;
  border-radius: 0.75rem;
  font-size: 0.8125rem;
}

.word img {
  min-width: 0;
  max-height: 1.25rem;
  object-fit: contain;
}

.word.is-found {
  background: var(--tint);
  box-shadow: 0 4px 0 var(--tint-strong);
  text-decoration: line-through 2px;
}

/* A tall screen has room above the square board for large pictures. */
@media (max-aspect-ratio: 2/3) {
  .word {
    flex-direction: column;
    height: min(6.25rem, (100vh - 100vw - 5.5rem) / 2);
    border-radius: var(--control-radius);
    font-size: 0.875rem;
  }

  .word img {
    max-height: 52%;
  }
}

.letter-board {
  animation: pop-in 0.4s var(--spring);
}

.letter {
  position: relative;
  border-radius: 50%;
  font-size: calc(var(--cell) * 0.52);
}

.letter.is-hinted {
  box-shadow: inset 0 0 0 3px var(--primary);
  animation: pulse 0.6s ease-in-out infinite alternate;
}

.stroke {
  --thickness: calc(var(--cell) * 0.8);
  position: absolute;
  top: calc((var(--y) + 0.1) * var(--cell));
  left: calc((var(--x) + 0.1) * var(--cell));
  width: calc(var(--length) * var(--cell) + var(--thickness));
  height: var(--thickness);
  border-radius: var(--thickness);
  background: var(--tint-strong);
  opacity: 0.7;
  transform: rotate(var(--angle));
  transform-origin: calc(var(--thickness) / 2) 50%;
  transition: width 0.08s;
}

@keyframes pulse {
  to {
    transform: scale(1.2);
  }
}
