/**
 * Long work reports here, from 0 to 1, between its slices and waits for the answer. That is when
 * the screen is drawn, and a rejection abandons the work.
 */
export type Progress = (done: number) => Promise<void>;

const SLICE = 250;

export function stage(progress: Progress, from: number, to: number): Progress {
  return (done) => progress(from + done * (to - from));
}

export async function inSlices<Item>(
  items: readonly Item[],
  progress: Progress,
  work: (slice: Item[]) => unknown,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE) {
    await progress(start / items.length);
    await work(items.slice(start, start + SLICE));
  }
}
