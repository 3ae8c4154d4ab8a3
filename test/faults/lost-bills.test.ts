import { cancelIssued } from '@dealbook/book/bills/issue-bills';
import { readBill } from '@dealbook/book/bills/read-bills';
import { expect, test } from 'vitest';
import { billingOf, issueTo, previewFor } from '../support/billing';
import { USUAL_BROKERAGE } from '../support/trucks';
import { backUp } from './back-up';
import { openOffice } from './office';

const linked = ({ book, client, sync }) => ({ ...book, client, sync });
const issue = (phone, partyId) => issueTo(linked(phone), partyId, { billDate: '2026-04-01' });

test('a server put back on a backup regains its lost bills, and uses no number again', async () => {
  const office = await openOffice();
  const { clock, owner, parties, record, meet } = office;
  await record(owner, { brokerage: USUAL_BROKERAGE });
  const cancelled = await issue(owner, parties.sellerId);
  const putBack = await backUp(office);
  await clock.advance(1000);
  await cancelIssued(billingOf(linked(owner)), cancelled.bill.id);
  const lost = await issue(owner, parties.sellerId);
  await putBack();

  expect((await issue(owner, parties.buyerId)).bill.serial).toBe(3);
  await meet(owner);
  expect((await readBill(owner.book, cancelled.bill.id)).bill.cancelledAt).toBe(clock.now());
  expect(await readBill(owner.book, lost.bill.id)).toMatchObject({
    bill: { ...lost.bill, version: expect.any(Number) },
    lines: [{ brokeragePaise: 250_000 }],
    clashes: false,
  });
  expect((await previewFor(owner.book, parties.sellerId)).lines).toEqual([]);
});

test('a lost bill whose number was taken before it came back is kept, and flagged', async () => {
  const office = await openOffice();
  const { owner, parties, record, meet, newPhone, email } = office;
  await record(owner, { brokerage: USUAL_BROKERAGE });
  const desk = await newPhone();
  await desk.signIn(email);
  await meet(owner, desk);
  desk.goOffline();
  const putBack = await backUp(office);
  const lost = await issue(owner, parties.sellerId);
  owner.goOffline();
  await putBack();

  await desk.goOnline();
  const usurper = await issue(desk, parties.buyerId);
  await meet(owner, desk);
  expect((await readBill(desk.book, lost.bill.id)).clashes).toBe(true);
  await cancelIssued(billingOf(linked(desk)), usurper.bill.id);
  expect((await readBill(desk.book, lost.bill.id)).clashes).toBe(false);
});
