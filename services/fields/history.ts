export type History<State> = {
  past: State[];
  present: State;
  /** The key of the latest change, if it had one. */
  mergeKey?: string;
};

export const MAX_UNDO_DEPTH = 100;

export function createHistory<State>(present: State): History<State> {
  return { past: [], present };
}

/** Consecutive changes with one `mergeKey`, such as keystrokes, undo together. */
export function recordChange<State>(
  history: History<State>,
  present: State,
  mergeKey?: string,
): History<State> {
  const isMerged = mergeKey !== undefined && mergeKey === history.mergeKey;
  const past = isMerged
    ? history.past
    : [...history.past, history.present].slice(-MAX_UNDO_DEPTH);
  return { past, present, mergeKey };
}

export function undoChange<State>(history: History<State>): History<State> {
  const present = history.past.at(-1);
  return present === undefined
    ? history
    : { past: history.past.slice(0, -1), present };
}
