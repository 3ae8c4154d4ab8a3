/** A value that can be read and followed, in the shape that React's external stores take. */
export interface Watched<Value> {
  get: () => Value;
  subscribe: (listener: () => void) => () => void;
}

export function watched<Value>(initial: Value): Watched<Value> & { set: (value: Value) => void } {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      current = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
