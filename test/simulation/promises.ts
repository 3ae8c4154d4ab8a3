import { isDeepStrictEqual } from 'node:util';
import { refusedChanges } from '@dealbook/book/queue/pending-changes';
import { openNotices } from '@dealbook/book/sync/notices';
import { billsTable } from '@dealbook/domain/bills/bill';
import { billLinesTable } from '@dealbook/domain/bills/bill-line';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { syncedTables } from '@dealbook/domain/sync/tables';
import { expect } from 'vitest';
import { expectLevel, serverRows } from '../support/agreement';
import { LONGEST_FLIGHT, UNCORRECTED_SKEW } from './world';

const holds = (row, values) =>
  Object.entries(values).every(([field, value]) => isDeepStrictEqual(row?.[field], value));

const overlaps = (one, other) => Object.keys(one.values).some((field) => field in other.values);

const told = ({ phone, table, values }, { phones }) =>
  `phone ${phones.indexOf(phone)} saved ${JSON.stringify(values)} in ${table.name}`;

async function expectPhonesLevel({ server, phones, removed }) {
  for (const phone of phones) {
    if (removed.has(phone.email)) {
      expect(phone.disk.bookFiles(), 'a removed member keeps no book').toEqual([]);
    } else {
      expect(phone.status, 'the queue drains unprompted').toMatchObject({
        pending: 0,
        trouble: null,
        restore: null,
      });
      await expectLevel(server, phone.book);
    }
  }
}

function expectGapless(numbers) {
  const sorted = numbers.toSorted((one, other) => one - other);
  expect(sorted, 'numbers have no gap or twin').toEqual(numbers.map((_, index) => index + 1));
}

function expectSoundRows(rowsOf) {
  for (const table of syncedTables) {
    for (const row of rowsOf.get(table)) expect(table.schema.safeParse(row).error).toBeUndefined();
  }
  const deals = rowsOf.get(dealsTable);
  expectGapless(deals.map(({ dealNo }) => dealNo));
  const living = rowsOf.get(contactsTable).flatMap(({ id, deleted }) => (deleted ? [] : id));
  for (const deal of deals) {
    expect(deal.item, 'an item keeps its own rate').toBe(`Item ${deal.ratePaise}`);
    expect(deal.buyerId).not.toBe(deal.sellerId);
    expect(living, 'no party of a deal is deleted').toEqual(
      expect.arrayContaining([deal.buyerId, deal.sellerId]),
    );
  }
}

function expectSoundBills(rowsOf) {
  const bills = rowsOf.get(billsTable);
  expectGapless(bills.map(({ serial }) => serial));
  const standing = bills.flatMap(({ id, cancelledAt }) => (cancelledAt === null ? id : []));
  const sides = rowsOf
    .get(billLinesTable)
    .flatMap(({ billId, dealId, side }) => (standing.includes(billId) ? dealId + side : []));
  expect(sides, 'a side of a deal is billed once').toEqual([...new Set(sides)]);
}

/** An edit holds, or its user was told, or someone who knew of it replaced or deleted it. */
async function expectAccountedFor(world, save, row) {
  const { phone, rowId, values } = save;
  if (holds(row, values) && (!row.deleted || values.deleted)) return;
  const wasReplacedKnowingly = world.saves.some(
    (other) =>
      other !== save &&
      other.rowId === rowId &&
      (overlaps(save, other) || other.values.deleted) &&
      (holds(other.shown, values) || (other.phone === phone && other.at > save.at)),
  );
  const cameBackArchived = values.deleted && row.archived;
  const refused = (await refusedChanges(phone.book.db)).map(({ change }) => change);
  const wasTold = [...refused, ...(await openNotices(phone.book))].some(
    (word) => word.rowId === rowId,
  );
  expect(
    wasReplacedKnowingly || cameBackArchived || wasTold,
    `${told(save, world)}, which vanished unannounced`,
  ).toBe(true);
}

/** Status has rules of its own; for every other edit the true time decides. */
function expectNotBeatenByEarlier(world, save, row) {
  const isRuledOtherwise = 'status' in save.values || 'deleted' in save.values;
  if (isRuledOtherwise || row.deleted || row.archived || world.mistimed.has(row.id)) return;
  const doubt = ({ skew }) => (Math.abs(skew) > UNCORRECTED_SKEW ? LONGEST_FLIGHT : Math.abs(skew));
  const winners = world.saves.filter(
    (other) =>
      other.rowId === row.id && other.shown && overlaps(save, other) && holds(row, other.values),
  );
  const isLateEnough = ({ at, phone }) => at + doubt(phone) + doubt(save.phone) >= save.at;
  expect(winners.some(isLateEnough), `${told(save, world)}, which lost to an earlier edit`).toBe(
    true,
  );
}

/** What must hold once the storm is over, judged without the merge's own code. */
export async function expectPromisesKept(world) {
  await expectPhonesLevel(world);
  const rowsOf = new Map();
  for (const table of syncedTables)
    rowsOf.set(table, await serverRows(world.server, world.workspaceId, table));
  expectSoundRows(rowsOf);
  expectSoundBills(rowsOf);

  for (const save of world.saves) {
    const { phone, table, rowId, shown } = save;
    const row = rowsOf.get(table).find(({ id }) => id === rowId);
    if (world.removed.has(phone.email)) {
      const wasGivenUp = world.saves.some((other) => other.rowId === rowId && other.values.deleted);
      if (table !== dealsTable || row || wasGivenUp) continue;
      expect(
        phone.state.removal.unsentDeals.map(({ id }) => id),
        'a removed member can copy unsent deals',
      ).toContain(rowId);
    } else if (shown) {
      await expectAccountedFor(world, save, row);
      expectNotBeatenByEarlier(world, save, row);
    } else {
      expect(row, `${told(save, world)}, which never arrived`).toBeDefined();
    }
  }
}
