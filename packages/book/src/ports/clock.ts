export interface Clock {
  /** Milliseconds since 1970. */
  now: () => number;
  /** Runs `task` once after `ms`, and returns the function that cancels it. */
  after: (ms: number, task: () => void) => () => void;
}
