import { randomBytes } from 'node:crypto';
import { fromStored } from '@dealbook/book/store/stored-row';
import { contactsTable, newContact } from '@dealbook/domain/contacts/contact';
import { addDays } from '@dealbook/domain/dates/calendar-date';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { nextStatuses } from '@dealbook/domain/deals/status';
import { deliveriesTable } from '@dealbook/domain/deliveries/delivery';
import { termsFingerprint } from '@dealbook/domain/sending/fingerprint';
import { newLinkToken } from '@dealbook/domain/sending/link-token';
import { sendsTable } from '@dealbook/domain/sending/send';
import { chanaDeal } from '../support/entries';

/** The rows that the phone shows, in the order in which the run made them: ids are not seeded. */
async function shownRows({ saves }, { book }, table) {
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
const creating = (table, valuesOf) => async (world, phone) => {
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

const editing = (table, valuesOf) => async (world, phone) => {
  // Mostly the same few rows, so that edits collide.
  const rows = await shownRows(world, phone, table);
  const shown = world.chance.pick(world.chance.happens(0.7) ? rows.slice(0, 2) : rows);
  const values = shown && (await valuesOf(world, phone, shown));
  if (!values) return;
  // The form stays open a while.
  await world.flow(world.chance.between(0, 2));
  await phone.book.write((writer) => writer.update(table, shown, values));
  note(world, phone, table, shown.id, shown, values);
};

const deleting = (table) => async (world, phone) => {
  const shown = world.chance.pick(await shownRows(world, phone, table));
  if (!shown) return;
  await phone.book.write((writer) => writer.delete(table, shown));
  note(world, phone, table, shown.id, shown, { deleted: true });
};

/** No two saves have the same mark, so that a value tells who wrote it. */
const mark = ({ saves }) => saves.length + 1;

async function twoParties(world, phone) {
  const ids = (await shownRows(world, phone, contactsTable)).map(({ id }) => id);
  const sellerId = world.chance.pick(ids);
  const buyerId = world.chance.pick(ids.filter((id) => id !== sellerId));
  return buyerId ? { sellerId, buyerId } : null;
}

const goods = (world) => ({ item: `Item ${mark(world)}`, ratePaise: mark(world) });

async function newDeal(world, phone) {
  const parties = await twoParties(world, phone);
  const dealDate = addDays('2026-04-01', world.chance.between(0, 5));
  return parties && chanaDeal({ ...parties, ...goods(world), dealDate });
}

async function otherParties(world, phone, deal) {
  const parties = await twoParties(world, phone);
  return parties?.buyerId === deal.buyerId ? null : parties;
}

function nextStatus(world, _, deal) {
  // Staff try to reopen too, and must be told that they may not.
  const status = world.chance.pick(nextStatuses('owner', deal.status));
  return status && { status };
}

const load = (world) => ({ quantityMilli: mark(world) * 1000, netWeightGrams: mark(world) });

async function newDelivery(world, phone) {
  const deal = world.chance.pick(await shownRows(world, phone, dealsTable));
  const rest = { deliveryDate: '2026-04-09', quantityUnit: 'bag', truckNo: null, billNo: null };
  return deal && { dealId: deal.id, ...load(world), ...rest };
}

async function newSend(world, phone) {
  const deal = world.chance.pick(await shownRows(world, phone, dealsTable));
  if (!deal) return null;
  const link = { fingerprint: termsFingerprint(deal), token: newLinkToken(randomBytes) };
  const message = {
    text: `Message ${mark(world)}`,
    channel: 'whatsapp',
    toName: null,
    toPhone: null,
  };
  return { dealId: deal.id, partyId: deal.buyerId, ...link, ...message };
}

/** The party may tap before the send has synced, or after the terms have changed. */
async function confirmByLink(world) {
  const send = world.chance.pick(world.saves.filter(({ table }) => table === sendsTable));
  if (!send) return;
  await world.server.request('POST', `/c/${send.values.token}`, { body: { answer: 'confirmed' } });
  world.announce();
}

/** What users do, with how often. */
export const work = [
  [5, creating(dealsTable, newDeal)],
  [6, editing(dealsTable, goods)],
  [4, editing(dealsTable, (world) => ({ notes: `Note ${mark(world)}` }))],
  [1, editing(dealsTable, (world) => ({ dealDate: addDays('2026-05-01', mark(world)) }))],
  [2, editing(dealsTable, otherParties)],
  [4, editing(dealsTable, nextStatus)],
  [1, deleting(dealsTable)],
  [
    2,
    creating(contactsTable, (world) =>
      newContact({ name: `Party ${mark(world)}`, categories: ['buyer'] }),
    ),
  ],
  [2, editing(contactsTable, (world) => ({ city: `City ${mark(world)}` }))],
  [1, deleting(contactsTable)],
  [2, creating(deliveriesTable, newDelivery)],
  [2, editing(deliveriesTable, load)],
  [1, deleting(deliveriesTable)],
  [2, creating(sendsTable, newSend)],
  [1, confirmByLink],
];
