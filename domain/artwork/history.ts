const MAX_UNDO_STEPS = 50;

interface History<State> {
  past: State[];
  present: State;
  future: State[];
}

export function createHistory<State>(present: State): History<State> {
  return { past: [], present, future: [] };
}

/** Makes `state` the present. An edit that returns the present state itself adds no step. */
export function pushState<State>(history: History<State>, state: State): History<State> {
  if (state === history.present) return history;
  return { past: [...history.past, history.present].slice(-MAX_UNDO_STEPS), present: state, future: [] };
}

export function undoStep<State>(history: History<State>): History<State> {
  const previous = history.past[history.past.length - 1];
  if (previous === undefined) return history;
  return { past: history.past.slice(0, -1), present: previous, future: [history.present, ...history.future] };
}

export function redoStep<State>(history: History<State>): History<State> {
  const [next, ...future] = history.future;
  if (next === undefined) return history;
  return { past: [...history.past, history.present], present: next, future };
}
