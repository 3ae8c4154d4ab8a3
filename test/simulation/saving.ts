import { fromStored } from '@dealbook/book/store/stored-row';

/** The rows that the phone shows, in the order in which the run made them: ids are not seeded. */
export async function shownRows({ saves }, { book }, table) {
  const rows = await book.db
    .selectFrom(table.name)
    .selectAll()
    .where('deleted', '=', 0)
    .orderBy('id')
    .execute();
  const place = ({ id }) => saves.findIndex(({ rowId }) => rowId === id);
  return rows.map((row) => fromStored(table, row)).sort((one, other) => place(one) - place(other));
}

function note(world, phone, table, rowId, shown, values) {
  world.saves.push({ phone, table, rowId, shown, values, at: world.clock.now() });
}

/** `valuesOf` may give null when the phone shows nothing that would do. */
export const creating = (table, valuesOf) => async (world, phone) => {
  const values = await valuesOf(world, phone);
  if (!values) return;
  note(
    world,
    phone,
    table,
    await phone.book.write((writer) => writer.create(table, values)),
    null,
    values,
  );
};

export const editing = (table, valuesOf) => async (world, phone) => {
  // Mostly the same few rows, so that edits collide.
  const rows = await shownRows(world, phone, table);
  const shown = world.chance.pickIfAny(world.chance.happens(0.7) ? rows.slice(0, 2) : rows);
  const values = shown && (await valuesOf(world, phone, shown));
  if (!values) return;
  // The form stays open a while, and its user may be removed meanwhile.
  await world.flow(world.chance.between(0, 2));
  if (phone.state.name !== 'open') return;
  await phone.book.write((writer) => writer.update(table, shown, values));
  note(world, phone, table, shown.id, shown, values);
};

export const deleting = (table) => async (world, phone) => {
  const shown = world.chance.pickIfAny(await shownRows(world, phone, table));
  if (!shown) return;
  await phone.book.write((writer) => writer.delete(table, shown));
  note(world, phone, table, shown.id, shown, { deleted: true });
};
