import { createHash } from 'node:crypto';

/** Choices that follow from the seed alone. */
export function createChance(seed) {
  let draws = 0;
  const fraction = () =>
    createHash('md5').update(`${seed} ${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));
  const pick = (items) => items[between(0, items.length - 1)];
  return {
    between,
    pick,
    happens: (probability) => fraction() < probability,
    /** From pairs of a weight and an item. */
    weighted: (pairs) => pick(pairs.flatMap(([weight, item]) => Array(weight).fill(item))),
  };
}
