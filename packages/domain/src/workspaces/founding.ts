import { NO_BROKERAGE } from '../brokerage/brokerage-rate';
import type { KeptRow, LockedBook } from '../sync/locked-book';
import { newRow, type SyncedRow } from '../sync/synced-table';
import { templateKinds, templatesTable, type Template } from '../templates/template';
import type { NewWorkspace } from '../wire/workspaces';
import { membersTable, type Member } from './member';
import { profilesTable, type Profile } from './profile';
import type { MemberRole, Workspace } from './workspace';

type Person = Pick<Member, 'id' | 'userId' | 'displayName' | 'phone'>;

export type OwnerDetails = Omit<NewWorkspace, 'name' | 'ownerRole'>;

function unstamped<Row extends SyncedRow>(row: Row): KeptRow<Row> {
  return { row, stamps: {} };
}

async function addMember(
  book: LockedBook,
  person: Person,
  role: MemberRole,
  now: number,
): Promise<void> {
  const { id, userId, displayName, phone } = person;
  const member: Member = {
    ...newRow(id, userId, now),
    userId,
    displayName,
    phone,
    role,
    status: 'active',
    joinedAt: now,
  };
  await book.save(membersTable, [unstamped(member)]);
}

/** Writes the rows that a new workspace starts with: its owner, its profile and its templates. */
export async function insertInitialRows(
  book: LockedBook,
  { id, name, ownerUserId, createdAt }: Workspace,
  { displayName, phone, messageLanguage = 'en' }: OwnerDetails,
  getRowId: (key: string) => string,
): Promise<void> {
  const profile: Profile = {
    ...newRow(id, ownerUserId, createdAt),
    firmName: name,
    addressLine: null,
    phone,
    taxId: null,
    signature: null,
    messageLanguage,
    brokerage: NO_BROKERAGE,
    gstRegistered: false,
    bankDetails: null,
    upiId: null,
  };
  const templates = templateKinds.map((kind): Template => ({
    ...newRow(getRowId(`template ${kind}`), ownerUserId, createdAt),
    kind,
    body: null,
  }));
  await addMember(
    book,
    { id: getRowId('owner'), userId: ownerUserId, displayName, phone },
    'owner',
    createdAt,
  );
  await book.save(profilesTable, [unstamped(profile)]);
  await book.save(templatesTable, templates.map(unstamped));
}

/** Someone who comes back is added under the id that they had. */
export function addStaff(book: LockedBook, person: Person, now: number): Promise<void> {
  return addMember(book, person, 'staff', now);
}

/** The row stays, because deals and history still show the name. */
export async function removeMember(book: LockedBook, member: Member, now: number): Promise<void> {
  const removed: Member = { ...member, status: 'removed', updatedAt: now, savedAt: now };
  await book.save(membersTable, [unstamped(removed)]);
}
