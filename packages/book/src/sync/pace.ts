import type { Clock } from '../ports/clock';

/** How much to ask for or send at once, so that a request fits its time limit on any link. */
export interface Pace {
  size: () => number;
  /** Runs a request, and learns from how it went. `count` is how much the request carried. */
  measure: <Reply>(
    request: () => Promise<Reply>,
    count: (reply: Reply) => number,
  ) => Promise<Reply>;
}

/** Well inside the limit of ten seconds, since a weak signal varies. */
const AIM_MS = 4000;
const MOST_GROWTH = 25;

export function createPace(clock: Clock, first: number, most: number): Pace {
  let size = first;
  return {
    size: () => size,
    async measure(request, count) {
      const start = clock.now();
      try {
        const reply = await request();
        const growth = Math.min(MOST_GROWTH, AIM_MS / Math.max(1, clock.now() - start));
        size = Math.min(most, Math.max(size, Math.floor(count(reply) * growth)));
        return reply;
      } catch (error) {
        size = Math.ceil(size / 2);
        throw error;
      }
    },
  };
}
