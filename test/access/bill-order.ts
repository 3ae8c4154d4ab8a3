import { issuePreviewed } from '@dealbook/book/bills/issue-bills';
import { billingOf, previewFor } from '../support/billing';
import { manualClock } from '../support/manual-clock';
import { openTestBook } from '../support/test-book';

/** What the owner's app would send to bill the workspace's seller. */
export async function billOrder({ owner, path, membership, rows }) {
  const client = {
    restore: (_, request) => owner.post(`${path}/restore`, request),
    pull: (_, request) => owner.post(`${path}/pull`, request),
    issueBills: (_, request) => [request],
  };
  const book = await openTestBook(client, membership, manualClock());
  const preview = await previewFor(book, rows.seller.rowId, { billDate: '2026-04-30' });
  return issuePreviewed(billingOf(book), preview);
}

export async function issuedBill(workspace) {
  return (await workspace.owner.post(`${workspace.path}/bills`, await billOrder(workspace)))
    .billIds[0];
}
