import { z } from 'zod';

const listSchema = z.custom<unknown[]>(Array.isArray);

/** Each value once, and for each row the place of its value. */
const dictionarySchema = z.object({ values: z.array(z.unknown()), places: z.array(z.number()) });

type Dictionary = z.infer<typeof dictionarySchema>;

const SHORTEST_PACKED = 20;
/** A list that starts with this many different values is of ids or times, and is left as it is. */
const NO_REPEATS_IN = 200;

function pack(list: unknown[]): unknown[] | Dictionary {
  if (list.length < SHORTEST_PACKED) return list;
  const values: unknown[] = [];
  const places: number[] = [];
  // Objects go by their JSON, in a map of their own so that no text is taken for one.
  const [plain, objects] = [new Map<unknown, number>(), new Map<unknown, number>()];
  for (const value of list) {
    const isObject = typeof value === 'object' && value !== null;
    const known = isObject ? objects : plain;
    const key = isObject ? JSON.stringify(value) : value;
    let place = known.get(key);
    if (place === undefined) {
      place = values.push(value) - 1;
      if (place === NO_REPEATS_IN && place === places.length) return list;
      known.set(key, place);
    }
    places.push(place);
  }
  return values.length > list.length / 2 ? list : { values, places };
}

function unpack(column: unknown[] | Dictionary): unknown[] {
  return Array.isArray(column) ? column : column.places.map((place) => column.values[place]);
}

/** One field of a page's rows. If its values mostly repeat, it travels as a dictionary. */
export const columnSchema = z
  .codec(z.union([listSchema, dictionarySchema]), listSchema, {
    encode: pack,
    decode: unpack,
  })
  .describe(
    'A list with one value for each row, or `{ values, places }` for `values[places[row]]`',
  );
