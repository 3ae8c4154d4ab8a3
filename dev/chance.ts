import { createCipheriv, createHash } from 'node:crypto';
import { v7 as uuidV7 } from 'uuid';

/** Choices that follow from the seed alone. */
export interface Chance {
  /** From -1 to 1. */
  swing: () => number;
  /** A whole number, both ends included. */
  between: (least: number, most: number) => number;
  happens: (probability: number) => boolean;
  pick: <Item>(items: readonly Item[]) => Item;
  pickIfAny: <Item>(items: readonly Item[]) => Item | undefined;
  /** By Zipf's law: the first few come up all the time, and the last hardly ever. */
  favour: <Item>(items: readonly Item[]) => Item;
  weighted: <Item>(pairs: readonly (readonly [weight: number, item: Item])[]) => Item;
  /** An id as a device would make at that instant. */
  idAt: (instant: number) => string;
}

const POOL = Buffer.alloc(65_536);

function seededBytes(seed: string): (count: number) => Buffer {
  const key = createHash('sha256').update(seed).digest();
  const stream = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  let pool = Buffer.alloc(0);
  let used = 0;
  return (count) => {
    if (used + count > pool.length) [pool, used] = [stream.update(POOL), 0];
    return pool.subarray(used, (used += count));
  };
}

export function seededChance(seed: number | string): Chance {
  const bytes = seededBytes(String(seed));
  const fraction = (): number => bytes(4).readUInt32LE() / 2 ** 32;

  function itemAt<Item>(items: readonly Item[], place: number): Item {
    const item = items[Math.floor(place)];
    if (item === undefined) throw new Error('There is nothing to choose from');
    return item;
  }

  const pick: Chance['pick'] = (items) => itemAt(items, fraction() * items.length);

  return {
    swing: () => fraction() * 2 - 1,
    between: (least, most) => least + Math.floor(fraction() * (most - least + 1)),
    happens: (probability) => fraction() < probability,
    pick,
    pickIfAny: (items) => (items.length > 0 ? pick(items) : undefined),
    favour: (items) => itemAt(items, (items.length + 1) ** fraction() - 1),
    weighted: (pairs) =>
      pick(pairs.flatMap(([length, item]) => Array.from({ length }, () => item))),
    idAt: (msecs) => uuidV7({ msecs, random: bytes(16) }),
  };
}
