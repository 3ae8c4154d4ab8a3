import { cancelIssued, issueAll, issuePreviewed } from '@dealbook/book/bills/issue-bills';
import { readBill } from '@dealbook/book/bills/read-bills';
import { unbilledParties } from '@dealbook/book/bills/unbilled';
import { openAccounts, readAccount } from '@dealbook/book/receipts/accounts';
import { saveOpeningBalance, saveReceipt } from '@dealbook/book/receipts/change-account';
import { billsTable } from '@dealbook/domain/bills/bill';
import { billLinesTable } from '@dealbook/domain/bills/bill-line';
import { expect, test, vi } from 'vitest';
import { billingOf, billNumbers, issueTo, previewFor, receiptOf, TERMS } from '../support/billing';
import { addDeal, addParties } from '../support/entries';
import { amend } from '../support/sending';
import { openTestBook } from '../support/test-book';
import { USUAL_BROKERAGE } from '../support/trucks';
import { describeContract, expectRefusal } from './backends';

describeContract(({ ownerBook, staffBook, clock }) => {
  async function bookWithDeal() {
    const book = await ownerBook();
    const parties = await addParties(book);
    const dealId = await addDeal(book, { ...parties, brokerage: USUAL_BROKERAGE });
    await book.sync();
    const secondDevice = () => openTestBook(book.client, book.membership, clock);
    return { book, dealId, secondDevice, ...parties };
  }

  test('two devices that issue the same bill at once make one bill', async () => {
    const { book, sellerId, secondDevice } = await bookWithDeal();
    const devices = [book, await secondDevice()];
    const previews = await Promise.all(devices.map((device) => previewFor(device, sellerId)));
    const [one, other] = await Promise.all(
      devices.map((device, index) => issuePreviewed(billingOf(device), previews[index])),
    );
    expect(one).toBe(other);
    expect(await billNumbers(book)).toEqual(['26-27/0001']);
  });

  test('bills issued at once are numbered without gaps, and each year from one', async () => {
    const { book, sellerId, buyerId, secondDevice } = await bookWithDeal();
    const other = await secondDevice();
    await Promise.all([issueTo(book, sellerId), issueTo(other, buyerId)]);
    await addDeal(book, { sellerId, buyerId, dealDate: '2026-03-31', brokerage: USUAL_BROKERAGE });
    const period = { from: '2026-03-01', to: '2026-03-31' };
    await issueTo(book, sellerId, { period, billDate: period.to });
    expect(await billNumbers(book)).toEqual(['25-26/0001', '26-27/0001', '26-27/0002']);
  });

  test('a side is billed once, until its bill is cancelled, which keeps its number', async () => {
    const { book, sellerId } = await bookWithDeal();
    const dayBefore = await previewFor(book, sellerId, { billDate: '2027-01-06' });
    const { bill } = await issueTo(book, sellerId);
    await expectRefusal(issuePreviewed(billingOf(book), dayBefore), 'bill_outdated');

    await cancelIssued(billingOf(book), bill.id);
    expect((await readAccount(book, sellerId)).balance).toBe(0n);
    await issueTo(book, sellerId);
    expect(await billNumbers(book)).toEqual(['26-27/0001', '26-27/0002']);
  });

  test('a bill is refused if a deal changed after the preview, or if dated ahead', async () => {
    const { book, dealId, sellerId } = await bookWithDeal();
    const preview = await previewFor(book, sellerId);
    const staff = await staffBook(book);
    await amend(staff, dealId, { quantityMilli: 400_000 });
    await staff.sync();
    await expectRefusal(issuePreviewed(billingOf(book), preview), 'bill_outdated');
    await expectRefusal(issueTo(book, sellerId, { billDate: '2027-01-09' }), 'bad_request');
    expect((await issueTo(book, sellerId)).bill).toMatchObject({ serial: 1, totalPaise: 200_000 });
  });

  /** Bills every party in `book`, with `issueBills` in place of the client's method. */
  async function issueAllThrough(book, issueBills) {
    const billing = { ...billingOf(book), client: { ...book.client, issueBills } };
    return issueAll(billing, await unbilledParties(book, TERMS), TERMS, () => undefined);
  }

  test('billing all parties sends their bills in one request', async () => {
    const { book } = await bookWithDeal();
    const issueBills = vi.fn(book.client.issueBills);
    await issueAllThrough(book, issueBills);
    expect(issueBills).toHaveBeenCalledOnce();
    expect(await billNumbers(book)).toEqual(['26-27/0001', '26-27/0002']);
  });

  test('a repeated batch returns the same bills and issues no more', async () => {
    const { book } = await bookWithDeal();
    const issueBills = vi.fn(book.client.issueBills);
    await issueAllThrough(book, issueBills);
    const repeatedIds = await book.client.issueBills(...issueBills.mock.lastCall);
    await book.sync();
    expect(issueBills).toHaveResolvedWith(repeatedIds);
    expect(await billNumbers(book)).toEqual(['26-27/0001', '26-27/0002']);
  });

  test('an outdated order in a batch takes no number and stops no other', async () => {
    const { book, dealId } = await bookWithDeal();
    const staff = await staffBook(book);
    const seller = { basis: 'flat', rateMilli: 100_000 };
    const outcome = await issueAllThrough(book, async (scope, request) => {
      await amend(staff, dealId, { brokerage: { ...USUAL_BROKERAGE, seller } });
      await staff.sync();
      return book.client.issueBills(scope, request);
    });
    expect(outcome).toEqual({ issued: 1, skipped: 1 });
    expect(await billNumbers(book)).toEqual(['26-27/0001']);
  });

  test('a side that one batch orders twice is billed once', async () => {
    const { book } = await bookWithDeal();
    await issueAllThrough(book, (scope, { head, orders: [order] }) =>
      book.client.issueBills(scope, { head, orders: [order, { ...order, id: book.newId() }] }),
    );
    expect(await billNumbers(book)).toEqual(['26-27/0001']);
  });

  test('a bill cannot be dated before the last bill of its financial year', async () => {
    const { book, sellerId, buyerId } = await bookWithDeal();
    await issueTo(book, sellerId);
    await expectRefusal(issueTo(book, buyerId, { billDate: '2027-01-06' }), 'bill_outdated');
    expect(await billNumbers(book)).toEqual(['26-27/0001']);
  });

  test('a cancelled bill can be issued again with an earlier date', async () => {
    const { book, sellerId } = await bookWithDeal();
    await cancelIssued(billingOf(book), (await issueTo(book, sellerId)).bill.id);
    const { bill } = await issueTo(book, sellerId, { billDate: '2027-01-06' });
    expect(bill).toMatchObject({ serial: 2, billDate: '2027-01-06' });
  });

  test('a bill cannot be dated before the previous financial year', async () => {
    const { book, sellerId } = await bookWithDeal();
    await expectRefusal(issueTo(book, sellerId, { billDate: '2025-03-31' }), 'bad_request');
  });

  test('no push makes or changes a bill', async () => {
    const { book, sellerId, secondDevice } = await bookWithDeal();
    const { bill, lines } = await issueTo(book, sellerId);
    await book.write(async (writer) => {
      await writer.update(billsTable, bill, { totalPaise: 1, cancelledAt: 1 });
      await writer.create(billsTable, { ...bill, serial: 2 });
      await writer.create(billLinesTable, lines[0]);
    });
    await book.sync();
    const other = await secondDevice();
    expect(await readBill(other, bill.id)).toMatchObject({ bill, lines });
    expect(await billNumbers(other)).toEqual(['26-27/0001']);
  });

  test("the money reaches the owner's other device, but staff neither get nor issue it", async () => {
    const { book, sellerId, buyerId, secondDevice } = await bookWithDeal();
    const early = await staffBook(book);
    await saveReceipt(book, sellerId, null, receiptOf(100_000));
    await saveOpeningBalance(book, sellerId, null, { balanceDate: '2026-04-01', balancePaise: 5 });
    const { bill } = await issueTo(book, sellerId);
    expect(await openAccounts(await secondDevice())).toMatchObject([{ balance: 150_005n }]);

    await early.sync();
    for (const staff of [early, await staffBook(book)]) {
      for (const table of ['bills', 'billLines', 'receipts', 'openingBalances']) {
        expect(await staff.db.selectFrom(table).selectAll().execute()).toEqual([]);
      }
    }
    await expectRefusal(issueTo(early, buyerId), 'not_allowed');
    await expectRefusal(cancelIssued(billingOf(early), bill.id), 'not_allowed');
  });
});
