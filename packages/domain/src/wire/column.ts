import { z } from 'zod';

// Unlike `z.array`, these neither visit nor copy the elements, of which a page has over 100,000.
const listSchema = z.custom<unknown[]>(Array.isArray);
const indexesSchema = z.custom<number[]>(Array.isArray);

/** Dictionary encoding: each distinct value once, and for each row the index of its value. */
const dictionarySchema = z.object({ values: listSchema, indexes: indexesSchema });

type Dictionary = z.infer<typeof dictionarySchema>;

const MIN_DICTIONARY_ROWS = 20;
/** A list that starts with this many distinct values holds ids or times, and is not encoded. */
const MAX_DISTINCT_PREFIX = 200;

function encodeColumn(list: unknown[]): unknown[] | Dictionary {
  if (list.length < MIN_DICTIONARY_ROWS) return list;
  const values: unknown[] = [];
  const indexes: number[] = [];
  const indexByPrimitive = new Map<unknown, number>();
  // A separate map, so that a string cannot collide with an object's JSON.
  const indexByJson = new Map<unknown, number>();
  for (const value of list) {
    const isObject = typeof value === 'object' && value !== null;
    const indexByKey = isObject ? indexByJson : indexByPrimitive;
    const key = isObject ? JSON.stringify(value) : value;
    let index = indexByKey.get(key);
    if (index === undefined) {
      index = values.push(value) - 1;
      if (index === MAX_DISTINCT_PREFIX && index === indexes.length) return list;
      indexByKey.set(key, index);
    }
    indexes.push(index);
  }
  return values.length > list.length / 2 ? list : { values, indexes };
}

function decodeColumn(column: unknown[] | Dictionary): unknown[] {
  return Array.isArray(column) ? column : column.indexes.map((index) => column.values[index]);
}

/** One field of a page's rows. It is dictionary-encoded if at most half its values are distinct. */
export const columnSchema = z
  .codec(z.union([listSchema, dictionarySchema]), listSchema, {
    encode: encodeColumn,
    decode: decodeColumn,
  })
  .describe(
    'A list with one value for each row, or `{ values, indexes }` for `values[indexes[row]]`',
  );
