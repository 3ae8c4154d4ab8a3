/** A clock that stands still until it is moved. */
export function manualClock(start = Date.parse('2027-01-07T11:00:00+05:30')) {
  let now = start;
  const timers = new Set();
  const next = () => [...timers].sort((one, other) => one.due - other.due)[0];
  return {
    now: () => now,
    after(ms, task) {
      const timer = { due: now + ms, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Runs the timers that fall due, in order, and awaits `settle` after each. */
    async advance(ms, settle = () => new Promise(setImmediate)) {
      const end = now + ms;
      await settle();
      for (let timer = next(); timer && timer.due <= end; timer = next()) {
        timers.delete(timer);
        now = Math.max(now, timer.due);
        timer.task();
        await settle();
      }
      now = end;
    },
  };
}
