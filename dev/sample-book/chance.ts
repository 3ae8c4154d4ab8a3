export type Some<Item> = readonly [Item, ...Item[]];

/** Choices that follow from a seed alone. */
export interface Chance {
  /** From -1 to 1. */
  swing: () => number;
  /** A whole number, both ends included. */
  between: (least: number, most: number) => number;
  happens: (probability: number) => boolean;
  pick: <Item>(items: Some<Item>) => Item;
  /** Picks earlier items more often, as a broker has his regulars. */
  favour: <Item>(items: Some<Item>) => Item;
}

export function createChance(seed: number): Chance {
  let state = seed >>> 0;
  // A linear congruential generator: only its high bits are used, and they are good enough here.
  const fraction = (): number => (state = (state * 1_664_525 + 1_013_904_223) % 2 ** 32) / 2 ** 32;
  const itemAt = <Item>(items: Some<Item>, place: number): Item =>
    items[Math.floor(place * items.length)] ?? items[0];
  return {
    swing: () => fraction() * 2 - 1,
    between: (least, most) => least + Math.floor(fraction() * (most - least + 1)),
    happens: (probability) => fraction() < probability,
    pick: (items) => itemAt(items, fraction()),
    favour: (items) => itemAt(items, fraction() ** 1.7),
  };
}
