import { expect, onTestFinished, test } from 'vitest';
import {
  asOwner,
  asStaff,
  newBuyer,
  newSale,
  newUser,
  pushAs,
} from '../../../../test/support/api-user';
import { startTestServer } from '../../../../test/support/test-server';

test("a deal's history is for the members of its workspace alone", async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const owner = await asOwner(await newUser(server));
  const staff = await asStaff(await newUser(server), owner);
  const stranger = await asOwner(await newUser(server));
  const buyer = newBuyer();
  const sale = newSale(buyer);
  await pushAs(owner, [buyer, sale, newSale(buyer)]);

  expect(await staff.client.readHistory(staff, [sale.rowId])).toMatchObject([
    { id: sale.id, userId: owner.userId, after: sale.values },
  ]);
  expect(await stranger.client.readHistory(stranger, [sale.rowId])).toEqual([]);
  await expect(
    stranger.client.readHistory({ ...stranger, workspaceId: owner.workspaceId }, [sale.rowId]),
  ).rejects.toMatchObject({ code: 'not_member' });
});
