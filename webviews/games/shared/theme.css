@font-face {
  font-family: Lexend;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Lexend_700Bold.ttf');
}

:root {
  --white: #fff;
  --text: #2c2c2c;
  --text-secondary: #6b6560;
  --tile-edge: #d9d2cb;
  --primary: #ff8c42;
  --primary-edge: #d9640f;
  --primary-text: #c2410c;
  --secondary: #5f49c4;
  --secondary-edge: #46329f;
  --success: #1b7f4b;
  --danger: #c62828;
  --highlight: #ffd452;
  --shadow: rgb(44 44 44 / 22%);

  --tint-1: #ffe3cc;
  --tint-2: #d5eefe;
  --tint-3: #ffdfe9;
  --tint-4: #daf3e3;
  --tint-5: #e9e3fa;
  --tint-6: #fff1c2;
  --tint-strong-1: #f9a55f;
  --tint-strong-2: #62bdf8;
  --tint-strong-3: #ff8fb3;
  --tint-strong-4: #7ccb96;
  --tint-strong-5: #a194e2;
  --tint-strong-6: #ffd452;

  --control-radius: 16px;
  --card-radius: 22px;
  --spring: cubic-bezier(0.34, 1.56, 0.64, 1);

  /* Interface sizes are in rem, which grows from 16 px on a phone to 24 px on a tablet. */
  font:
    700 clamp(16px, 2.4vh, 24px) / 1.2 Lexend,
    sans-serif;
  color: var(--text);
  -webkit-text-size-adjust: none;
}

* {
  box-sizing: border-box;
  touch-action: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-transform: inherit;
  cursor: pointer;
}

button:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: -3px;
}

img,
[inert] {
  pointer-events: none;
}

.game {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  /* The rules assume a field that is at least as tall as it is wide. */
  max-width: 80vh;
  height: 100%;
  margin: 0 auto;
  padding: 0.25rem clamp(12px, 4vw, 20px) 1rem;
}

.game.is-uppercase {
  text-transform: uppercase;
}

.game.is-low-saturation > * {
  filter: saturate(0.5);
}

.game.is-reduced-motion * {
  transition: none !important;
}

.game.is-reduced-motion :not(.effects *, .is-transient) {
  animation: none !important;
}

.field {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 0.5rem;
  min-height: 0;
}

/* A paused puzzle is hidden, so the pause gives no free thinking time. */
.is-puzzle.is-paused .field {
  visibility: hidden;
}

.tile {
  border-radius: var(--control-radius);
  background: var(--white);
  box-shadow: 0 4px 0 var(--tile-edge);
}

.board-frame {
  position: relative;
  flex: 1;
  min-height: 0;
}

.board {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template: repeat(var(--row-count), var(--cell-height)) / repeat(var(--column-count), var(--cell));
  width: calc(var(--column-count) * var(--cell));
  height: calc(var(--row-count) * var(--cell-height));
  margin: auto;
}

@keyframes pop-in {
  from {
    opacity: 0;
    transform: scale(0.4);
  }
}
