import type { Clock } from '@dealbook/book/ports/clock';

/** Real time, with timers that keep no script from ending. */
export const nodeClock: Clock = {
  now: Date.now,
  after(ms, task) {
    const timer = setTimeout(task, ms).unref();
    return () => void timer.close();
  },
};
