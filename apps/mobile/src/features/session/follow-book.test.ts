import { watched } from '@dealbook/book/watched';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { BOOK_KEY, followBook } from './follow-book';

const clock = {
  now: () => Date.now(),
  after(ms: number, task: () => void) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

/** A screen whose read takes 10 ms and shows the revision at which it began. */
function screenOnBook({ restoring = false } = {}) {
  const client = new QueryClient();
  const revision = watched(0);
  const read = vi.fn(() => new Promise((resolve) => setTimeout(resolve, 10, revision.get())));
  const screen = new QueryObserver(client, {
    queryKey: [BOOK_KEY, 'deals'],
    queryFn: read,
    staleTime: Infinity,
  });
  screen.subscribe(() => undefined);
  return {
    client,
    read,
    close: followBook(client, { revision, clock }, () => restoring),
    commit: () => revision.set(revision.get() + 1),
    shown: () => screen.getCurrentResult().data,
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it.each([[[5]], [[50]], [[50, 5]], [[5, 10, 10]]])(
  'shows the last of commits made after waits of %j ms',
  async (waits) => {
    const { commit, shown } = screenOnBook();
    for (const wait of waits) {
      await vi.advanceTimersByTimeAsync(wait);
      commit();
    }
    await vi.advanceTimersByTimeAsync(100);
    expect(shown()).toBe(waits.length);
  },
);

it('rereads about once a second during a restore, and ends up to date', async () => {
  const { commit, shown, read } = screenOnBook({ restoring: true });
  for (let page = 0; page < 40; page++) {
    await vi.advanceTimersByTimeAsync(50);
    commit();
  }
  await vi.advanceTimersByTimeAsync(2000);
  expect(shown()).toBe(40);
  expect(read).toHaveBeenCalledTimes(4);
});

it('keeps nothing of a book that is closed', async () => {
  const { client, close } = screenOnBook();
  await vi.advanceTimersByTimeAsync(50);
  close();
  expect(client.getQueryCache().getAll()).toEqual([]);
});
