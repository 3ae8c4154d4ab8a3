import { brokerageSlots } from '@dealbook/domain/brokerage/brokerage';
import { NO_BROKERAGE, ratesFor } from '@dealbook/domain/brokerage/brokerage-rate';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import type { NewDeal } from '@dealbook/domain/deals/deal';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import type { Party } from '@dealbook/domain/import/party-finder';
import {
  openQuestions,
  type ContactsPlan,
  type DealsPlan,
  type Plan,
  type PlannedContact,
  type PlannedDeal,
} from '@dealbook/domain/import/plan';
import { inDateOrder } from '@dealbook/domain/import/plan-deals';
import { inSlices, stage, type Progress } from '@dealbook/domain/sheets/progress';
import type { Book } from '../book';
import type { Writer } from '../queue/writer';
import { standingRows } from '../store/standing-rows';
import { readProfile } from '../workspace/profile';

async function createContacts(
  writer: Writer,
  planned: readonly PlannedContact[],
  progress: Progress,
): Promise<Map<Party, string | undefined>> {
  const ids = new Map<Party, string | undefined>();
  await inSlices(planned, progress, async (slice) => {
    const contacts = slice.map(({ contact }) => contact);
    const created = await writer.createAll(contactsTable, contacts);
    contacts.forEach((contact, at) => ids.set(contact, created[at]));
  });
  return ids;
}

async function writeContacts(
  writer: Writer,
  plan: ContactsPlan,
  progress: Progress,
): Promise<void> {
  const share = plan.added.length / (plan.added.length + plan.completed.length);
  await createContacts(writer, plan.added, stage(progress, 0, share));
  await inSlices(plan.completed, stage(progress, share, 1), async (slice) => {
    for (const { contact, edits } of slice) await writer.update(contactsTable, contact, edits);
  });
}

async function writeDeals(writer: Writer, plan: DealsPlan, progress: Progress): Promise<void> {
  const slots = brokerageSlots(writer.membership.workspace.ownerRole);
  const profile = await readProfile(writer);
  const contacts = new Map(
    (await standingRows(writer.db, contactsTable)).map((each) => [each.id, each]),
  );
  const newIds = await createContacts(writer, plan.newParties, stage(progress, 0, 0.05));

  function idOf(party: Party | undefined): string | null {
    return (party && ('id' in party ? party.id : newIds.get(party))) ?? null;
  }

  function dealOf({ terms, parties }: PlannedDeal): NewDeal {
    const ids = {
      sellerId: idOf(parties.seller),
      buyerId: idOf(parties.buyer),
      brokerId: idOf(parties.broker),
    };
    const brokerage = { ...NO_BROKERAGE };
    for (const { side, field } of slots) {
      const id = ids[field];
      if (id !== null) brokerage[side] = ratesFor(contacts.get(id) ?? null, profile)[side];
    }
    return { ...terms, ...ids, brokerage };
  }

  // The server numbers deals as they arrive, so the oldest go first.
  await inSlices(inDateOrder(plan.added), stage(progress, 0.05, 1), (deals) =>
    writer.createAll(dealsTable, deals.map(dealOf)),
  );
}

/** Writes all of the plan, or none of it. */
export async function commitImport(book: Book, plan: Plan, progress: Progress): Promise<void> {
  if (openQuestions(plan).length > 0)
    throw new Error('The import has questions that are not answered');
  await book.write((writer) =>
    plan.kind === 'deals'
      ? writeDeals(writer, plan, progress)
      : writeContacts(writer, plan, progress),
  );
}
