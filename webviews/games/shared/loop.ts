interface Loop {
  start: () => void;
  stop: () => void;
}

/** Calls `onFrame` on each animation frame. Time spent stopped or hidden is never reported. */
export function createLoop(onFrame: (elapsedSeconds: number) => void): Loop {
  let frameId = 0;
  let previousTime = 0;

  function runFrame(): void {
    frameId = requestAnimationFrame(runFrame);
    const time = performance.now();
    const elapsedSeconds = (time - previousTime) / 1000;
    previousTime = time;
    onFrame(elapsedSeconds);
  }

  function stop(): void {
    cancelAnimationFrame(frameId);
  }

  function start(): void {
    stop();
    previousTime = performance.now();
    frameId = requestAnimationFrame(runFrame);
  }

  // The app's `pause` message can arrive after the system has suspended the page.
  document.addEventListener('visibilitychange', () => {
    previousTime = performance.now();
  });

  return { start, stop };
}
