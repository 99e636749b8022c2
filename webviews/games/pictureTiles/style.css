.preview {
  display: flex;
  flex: none;
  gap: 0.75rem;
  align-items: center;
  margin-bottom: 0.5rem;
  padding: 0.4rem;
  border-radius: var(--card-radius);
  font-size: clamp(1rem, 3vh, 1.4rem);
  text-align: center;
}

.preview-artwork {
  flex: none;
  /* The preview takes the height that the square board leaves free. */
  width: clamp(15vh, 100vh - 100vw - 7rem, 10rem);
  aspect-ratio: 1;
  border-radius: var(--control-radius);
  background: var(--artwork);
}

.preview-text {
  flex: 1;
}

.tile-board {
  border-radius: 6px;
  background: var(--secondary-edge);
  box-shadow: 0 0 0 4px var(--secondary-edge);
  animation: pop-in 0.4s var(--spring);
}

.piece {
  position: absolute;
  z-index: 1;
  width: var(--cell);
  height: var(--cell);
  pointer-events: none;
  transition: transform 0.22s ease-out;
}

.piece-face {
  position: relative;
  height: 100%;
  overflow: hidden;
  border-radius: 14%;
  box-shadow:
    0 0 0 2px var(--white),
    0 4px 0 2px var(--tile-edge);
  transform: translateY(-2px) scale(0.87);
  transition: transform 0.25s var(--spring);
}

.piece-face::before {
  content: '';
  position: absolute;
  top: calc(var(--source-y) * -100%);
  left: calc(var(--source-x) * -100%);
  width: calc(var(--column-count) * 100%);
  height: calc(var(--row-count) * 100%);
  background: var(--artwork);
}

.piece.is-locked {
  z-index: 0;
}

.piece.is-selected {
  z-index: 2;
}

.piece.is-dragged {
  transition: none;
}

.is-selected .piece-face {
  box-shadow:
    0 0 0 4px var(--primary),
    0 10px 20px var(--shadow);
  transform: scale(1.04) rotate(-3deg);
}

.is-locked .piece-face {
  border-radius: 0;
  box-shadow: none;
  transform: none;
}
