/** Returns a screen's result to its caller, since route parameters cannot hold a callback. */
export interface ResultChannel<Result> {
  /** Resolves with the next result. An earlier caller that is still waiting receives null. */
  receive: () => Promise<Result | null>;
  /** Only the first result after `receive` has an effect. */
  send: (result: Result | null) => void;
}

export function createResultChannel<Result>(): ResultChannel<Result> {
  let resolveResult: ((result: Result | null) => void) | undefined;
  return {
    receive() {
      resolveResult?.(null);
      return new Promise((resolve) => (resolveResult = resolve));
    },
    send: (result) => resolveResult?.(result),
  };
}
