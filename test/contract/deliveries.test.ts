import { setDealStatus } from '@dealbook/book/deals/change-deal';
import { addDelivery } from '@dealbook/book/deliveries/change-delivery';
import { refusedChanges } from '@dealbook/book/queue/pending-changes';
import { findRow } from '@dealbook/book/store/read-rows';
import { addDays } from '@dealbook/domain/dates/calendar-date';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { deliveriesTable } from '@dealbook/domain/deliveries/delivery';
import { expect, it } from 'vitest';
import { addDeal } from '../support/entries';
import { storedDeal, truck, TWO_TRUCKS, withRatedDeal } from '../support/trucks';
import { describeContract } from './backends';

describeContract(({ ownerBook, staffBook }) => {
  it('keeps the trucks that two phones record at once, and closes the deal on both', async () => {
    const { book, id } = await withRatedDeal(await ownerBook());
    const staff = await staffBook(book);
    await addDelivery(book, id, TWO_TRUCKS[0]);
    await addDelivery(staff, id, TWO_TRUCKS[1]);
    await staff.sync();
    await book.sync();
    expect(await storedDeal(book, id)).toMatchObject({ status: 'open', pendingMilli: 20_000 });

    await setDealStatus(book, await findRow(book.db, dealsTable, id), 'delivered');
    await book.sync();
    await staff.sync();
    for (const each of [book, staff, await staffBook(book)]) {
      expect(await storedDeal(each, id)).toMatchObject({
        pendingMilli: 0,
        valuePaise: 14_62_500_00,
        tradedPaise: 13_99_027_50,
        sellerBrokeragePaise: 2_391_50,
        buyerBrokeragePaise: 1_440_00,
      });
    }
  });

  it.each([
    [30, []],
    [32, ['invalid']],
  ])('answers a delivery dated %i days ahead with refusals %j', async (dayCount, expected) => {
    const { book, id } = await withRatedDeal(await ownerBook());
    await addDelivery(book, id, { ...truck(300), deliveryDate: addDays(book.today(), dayCount) });
    await book.sync();
    expect((await refusedChanges(book.db)).map(({ refusal }) => refusal)).toEqual(expected);
  });

  it('never moves a delivery to another deal', async () => {
    const { book, parties, id } = await withRatedDeal(await ownerBook());
    const dealId = await addDeal(book, parties);
    const shown = await findRow(book.db, deliveriesTable, await addDelivery(book, id, truck(300)));
    await book.write((writer) => writer.update(deliveriesTable, shown, { dealId }));
    await book.sync();
    expect(await storedDeal(await staffBook(book), id)).toMatchObject({ pendingMilli: 200_000 });
  });
});
