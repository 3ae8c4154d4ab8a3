import { REQUESTS_A_MINUTE } from '@dealbook/server/auth/request-limit';
import { syncedTables, tableNamed } from '@dealbook/domain/sync/tables';
import { MAX_PUSH_BYTES, MAX_PUSH_CHANGES } from '@dealbook/domain/wire/sync';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serverRows } from '../support/agreement';
import { issuedBill } from './bill-order';
import { change, newRows, pushBody, startSite } from './site';

const { server, newWorkspace } = await startSite();

/** Only the server makes these, though a device may hand them back after a rewind. */
const ISSUED = ['bills', 'billLines'];

const refusalsOf = (results) => results.map(({ refusal }) => refusal);

test('these tests have a sample row for every table in which a device can make one', () => {
  const creatable = syncedTables.filter(
    ({ access, name }) => access.create && ![...ISSUED, 'responses'].includes(name),
  );
  expect(new Set(Object.values(newRows()).map(({ table }) => table))).toEqual(
    new Set(creatable.map(({ name }) => name)),
  );
});

test("another workspace's ids reach none of its rows", async () => {
  const [ours, theirs] = [await newWorkspace(), await newWorkspace()];
  const before = await theirs.version();
  const { deal, ...others } = theirs.rows;
  const referring = Object.values(theirs.rows).filter(({ table }) => table !== 'contacts');
  const results = await ours.push(ours.owner, [
    ...referring.map(({ table, values }) => change(table, 'create', values)),
    change('deals', 'update', { notes: 'Ours' }, deal.rowId),
    change('deals', 'delete', {}, deal.rowId),
    change('contacts', 'delete', {}, others.buyer.rowId),
    change('profiles', 'update', { firmName: 'Ours' }, theirs.id),
    // Their change's own id, in the hope of its verdict and its row.
    deal,
  ]);
  for (const result of results) expect(result).toMatchObject({ refusal: 'missing', row: null });
  const history = await ours.owner.post(`${ours.path}/history`, { rowIds: [deal.rowId] });
  expect(history).toEqual({ changes: [] });
  expect(await theirs.version()).toEqual(before);
});

test.each(['create', 'update', 'offer'])(
  'in a %s, the fields that only the server sets are ignored',
  async (op) => {
    const [workspace, other] = [await newWorkspace(), await newWorkspace()];
    const { deal } = workspace.rows;
    const staff = await workspace.newStaff();
    const forged = {
      id: other.rows.deal.rowId,
      workspaceId: other.id,
      dealNo: 77,
      version: 9999,
      createdBy: other.owner.userId,
      updatedAt: 8e15,
      savedAt: 8e15,
      deleted: true,
    };
    const isNew = op !== 'update';
    const sent = change(
      'deals',
      op,
      { ...deal.values, notes: 'Forged', ...forged },
      isNew ? undefined : deal.rowId,
    );
    const [{ row }] = await workspace.push(staff, [sent]);
    expect(row).toMatchObject({
      id: sent.rowId,
      notes: 'Forged',
      dealNo: isNew ? 2 : 1,
      createdBy: (isNew ? staff : workspace.owner).userId,
      deleted: false,
    });
    expect(row.version).toBeLessThan(100);
    expect(Math.max(row.updatedAt, row.savedAt)).toBeLessThanOrEqual(Date.now());
  },
);

test('an offer without proof of a rewind gets round no rule', async () => {
  const workspace = await newWorkspace();
  const { rowId, values } = workspace.rows.deal;
  const kept = {
    createdBy: workspace.owner.userId,
    updatedAt: 8e15,
    savedAt: 8e15,
    deleted: false,
  };
  const [{ row }] = await workspace.push(workspace.owner, [
    change('deals', 'offer', { ...values, ...kept, status: 'delivered' }, rowId),
  ]);
  expect(row.status).toBe('open');
});

test('staff cannot delete or reopen a deal, change the business or promote themselves', async () => {
  const workspace = await newWorkspace();
  const { rowId } = workspace.rows.deal;
  const staff = await workspace.newStaff();
  const results = await workspace.push(staff, [
    change('deals', 'update', { status: 'cancelled' }, rowId),
    change('deals', 'update', { status: 'open' }, rowId),
    change('deals', 'delete', {}, rowId),
    change('profiles', 'update', { firmName: 'Mine' }, workspace.id),
    change('members', 'update', { role: 'owner' }, staff.memberId),
  ]);
  expect(refusalsOf(results)).toEqual([null, ...Array(4).fill('not_allowed')]);
});

test('staff learn nothing of bills and receipts, by any route', async () => {
  const workspace = await newWorkspace();
  const { path, rows } = workspace;
  await issuedBill(workspace);
  const staff = await workspace.newStaff();
  const page = { head: null, cursor: 0, after: null, limit: 100 };
  for (const call of ['pull', 'restore']) {
    const tablesFor = async ({ post }) =>
      (await post(`${path}/${call}`, page)).tables.map(({ name }) => name);
    const shared = await tablesFor(staff);
    const ownersOwn = (await tablesFor(workspace.owner)).filter((name) => !shared.includes(name));
    expect(ownersOwn).toEqual([...ISSUED, 'receipts', 'openingBalances']);
  }
  expect(await workspace.push(staff, [rows.receipt])).toMatchObject([
    { refusal: 'not_allowed', row: null },
  ]);
  const history = await staff.post(`${path}/history`, { rowIds: [rows.receipt.rowId] });
  expect(history).toEqual({ changes: [] });
});

test.each(ISSUED)('not even the owner can push %s that the server never issued', async (name) => {
  const workspace = await newWorkspace();
  await issuedBill(workspace);
  const [row] = await serverRows(server, workspace.id, tableNamed(name));
  const results = await workspace.push(
    workspace.owner,
    ['create', 'offer'].map((op) => change(name, op, row)),
  );
  expect(refusalsOf(results)).toEqual(['not_allowed', 'not_allowed']);
});

test('no device writes a table that is not synced, or one that only the server writes', async () => {
  const { owner, push } = await newWorkspace();
  const written = syncedTables
    .filter(({ kind }) => kind === 'server_written')
    .map(({ name }) => name);
  const results = await push(
    owner,
    ['users', 'counters', 'constructor', ...written].map((name) => change(name, 'create', {})),
  );
  expect(refusalsOf(results)).toEqual([
    'invalid',
    'invalid',
    'invalid',
    ...written.map(() => 'not_allowed'),
  ]);
});

test('a body, a batch or a field past its limit is refused', async () => {
  const { owner, path, rows, push } = await newWorkspace();
  const noting = (length) =>
    change('deals', 'update', { notes: 'x'.repeat(length) }, rows.deal.rowId);
  const errorOf = async (changes) => (await owner.post(`${path}/push`, pushBody(changes))).error;
  expect(await errorOf(Array(MAX_PUSH_CHANGES + 1).fill(noting(1)))).toBe('bad_request');
  expect(refusalsOf(await push(owner, [noting(1000), noting(1001)]))).toEqual([null, 'invalid']);
  const headers = { authorization: `Bearer ${owner.token}`, 'dealbook-format': '1' };
  const huge = await server.app.inject({
    method: 'POST',
    url: `${path}/push`,
    headers,
    body: pushBody([noting(MAX_PUSH_BYTES)]),
  });
  expect(huge.json().error).toBe('too_large');
});

test('an account past its rate is slowed down, and its colleagues are not', async () => {
  const workspace = await newWorkspace();
  const staff = await workspace.newStaff();
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 60_001 });
  onTestFinished(() => vi.useRealTimers());
  const statusFor = async (person) =>
    (await server.request('GET', '/v1/membership', person)).status;
  for (let sent = 0; sent < REQUESTS_A_MINUTE; sent += 50) {
    expect(new Set(await Promise.all(Array(50).fill(staff).map(statusFor)))).toEqual(
      new Set([200]),
    );
  }
  expect([await statusFor(staff), await statusFor(workspace.owner)]).toEqual([429, 200]);
});
