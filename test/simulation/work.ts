import { randomBytes } from 'node:crypto';
import { cancelIssued, issuePreviewed } from '@dealbook/book/bills/issue-bills';
import { billsTable } from '@dealbook/domain/bills/bill';
import { contactsTable, newContact } from '@dealbook/domain/contacts/contact';
import { addDays } from '@dealbook/domain/dates/calendar-date';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { nextStatuses } from '@dealbook/domain/deals/status';
import { deliveriesTable } from '@dealbook/domain/deliveries/delivery';
import { openingBalancesTable } from '@dealbook/domain/receipts/opening-balance';
import { receiptsTable } from '@dealbook/domain/receipts/receipt';
import { termsFingerprint } from '@dealbook/domain/sending/fingerprint';
import { newLinkToken } from '@dealbook/domain/sending/link-token';
import { sendsTable } from '@dealbook/domain/sending/send';
import { errorCode } from '@dealbook/domain/wire/errors';
import { previewFor, receiptOf } from '../support/billing';
import { chanaDeal } from '../support/entries';
import { USUAL_BROKERAGE } from '../support/trucks';
import { creating, deleting, editing, shownRows } from './saving';

/** No two saves have the same mark, so that a value tells who wrote it. */
const mark = ({ saves }) => saves.length + 1;

async function twoParties(world, phone) {
  const ids = (await shownRows(world, phone, contactsTable)).map(({ id }) => id);
  const sellerId = world.chance.pickIfAny(ids);
  const buyerId = world.chance.pickIfAny(ids.filter((id) => id !== sellerId));
  return buyerId ? { sellerId, buyerId } : null;
}

const goods = (world) => ({ item: `Item ${mark(world)}`, ratePaise: mark(world) });

async function newDeal(world, phone) {
  const parties = await twoParties(world, phone);
  const dealDate = addDays('2026-04-01', world.chance.between(0, 5));
  return (
    parties && chanaDeal({ ...parties, ...goods(world), dealDate, brokerage: USUAL_BROKERAGE })
  );
}

async function otherParties(world, phone, deal) {
  const parties = await twoParties(world, phone);
  return parties?.buyerId === deal.buyerId ? null : parties;
}

function nextStatus(world, _, deal) {
  // Staff try to reopen too, and must be told that they may not.
  const status = world.chance.pickIfAny(nextStatuses('owner', deal.status));
  return status && { status };
}

const load = (world) => ({ quantityMilli: mark(world) * 1000, netWeightGrams: mark(world) });

async function newDelivery(world, phone) {
  const deal = world.chance.pickIfAny(await shownRows(world, phone, dealsTable));
  const rest = { deliveryDate: '2026-04-09', quantityUnit: 'bag', truckNo: null, billNo: null };
  return deal && { dealId: deal.id, ...load(world), ...rest };
}

async function newSend(world, phone) {
  const deal = world.chance.pickIfAny(await shownRows(world, phone, dealsTable));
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
  const send = world.chance.pickIfAny(world.saves.filter(({ table }) => table === sendsTable));
  if (!send) return;
  await world.server.request('POST', `/c/${send.values.token}`, { body: { answer: 'confirmed' } });
  world.announce();
}

const forAParty = (valuesOf) => async (world, phone) => {
  const party = world.chance.pickIfAny(await shownRows(world, phone, contactsTable));
  return party && { partyId: party.id, ...valuesOf(mark(world)) };
};

const balanceOf = (balancePaise) => ({ balanceDate: '2026-04-01', balancePaise });

/** Bills need the server, so the user may be told to try again. */
async function withServer(world, { book, client, sync }, act) {
  const [{ reason }] = await world.finish(
    Promise.allSettled([act({ book, client, syncNow: sync })]),
  );
  if (reason && !['unreachable', 'bill_outdated'].includes(errorCode(reason))) throw reason;
  world.announce();
}

async function issueBill(world, phone) {
  const deal = world.chance.pickIfAny(await shownRows(world, phone, dealsTable));
  const preview = deal && (await previewFor(phone.book, deal.buyerId));
  if (preview?.lines.length)
    await withServer(world, phone, (billing) => issuePreviewed(billing, preview));
}

async function cancelBill(world, phone) {
  const bill = world.chance.pickIfAny(await shownRows(world, phone, billsTable));
  if (bill) await withServer(world, phone, (billing) => cancelIssued(billing, bill.id));
}

const onAnOwnersPhone = (act) => (world) =>
  act(world, world.chance.pick(world.phones.filter(({ email }) => email === world.owner.email)));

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
  [2, onAnOwnersPhone(issueBill)],
  [1, onAnOwnersPhone(cancelBill)],
  [1, onAnOwnersPhone(creating(receiptsTable, forAParty(receiptOf)))],
  [1, onAnOwnersPhone(editing(receiptsTable, (world) => ({ amountPaise: mark(world) })))],
  [1, onAnOwnersPhone(creating(openingBalancesTable, forAParty(balanceOf)))],
];
