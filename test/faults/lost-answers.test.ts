import { readDealSending } from '@dealbook/book/sending/deal-sending';
import { confirmLink } from '@dealbook/domain/sending/link-path';
import { expect, test } from 'vitest';
import { send } from '../support/sending';
import { backUp } from './back-up';
import { openOffice } from './office';

test('a server put back on a backup regains what the parties answered, the latest last', async () => {
  const office = await openOffice();
  const { clock, server, owner, parties, record, meet } = office;
  const id = await record(owner);
  const [toSeller, toBuyer] = [
    await send(owner.book, parties.sellerId, id),
    await send(owner.book, parties.buyerId, id),
  ];
  await owner.sync();
  const putBack = await backUp(office);

  async function reply({ deals: [{ token }] }, answer, remark = '') {
    await clock.advance(1000);
    const body = new URLSearchParams({ answer, remark });
    await fetch(confirmLink(server.url, token), { method: 'POST', body });
  }
  await reply(toSeller, 'confirmed');
  for (const rate of [5810, 5820, 5830, 5840, 5845]) await reply(toBuyer, 'disputed', `${rate}`);
  await owner.sync();
  await putBack();

  await meet(owner);
  expect((await readDealSending(owner.book, id)).parties).toMatchObject([
    { side: 'seller', state: 'confirmed' },
    { side: 'buyer', state: 'disputed', remark: '5845' },
  ]);
});
