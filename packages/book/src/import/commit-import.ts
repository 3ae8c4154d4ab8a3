import { brokerageSlots } from '@dealbook/domain/brokerage/brokerage';
import { NO_BROKERAGE, ratesFor } from '@dealbook/domain/brokerage/brokerage-rate';
import { contactsTable } from '@dealbook/domain/contacts/contact';
import type { NewDeal } from '@dealbook/domain/deals/deal';
import { dealsTable } from '@dealbook/domain/deals/deals-table';
import { getContactIdSeed } from '@dealbook/domain/import/id-seed';
import type { Party } from '@dealbook/domain/import/party-finder';
import {
  openQuestions,
  type AddedDeal,
  type ContactsPlan,
  type DealsPlan,
  type PlannedContact,
} from '@dealbook/domain/import/plan';
import { inDateOrder } from '@dealbook/domain/import/plan-deals';
import { inSlices, stage, type Progress } from '@dealbook/domain/sheets/progress';
import type { Book } from '../book';
import type { Writer } from '../queue/writer';
import { standingRows } from '../store/standing-rows';
import { readProfile } from '../workspace/profile';
import { createImportedRows } from './create-imported-rows';
import type { ImportPlan } from './plan-import';

async function createContacts(
  writer: Writer,
  planned: readonly PlannedContact[],
  takenIds: ReadonlySet<string>,
  progress: Progress,
): Promise<Map<Party, string | undefined>> {
  const ids = new Map<Party, string | undefined>();
  await inSlices(planned, progress, async (slice) => {
    const rows = slice.map(({ contact, line }) => ({
      idSeed: getContactIdSeed(contact, line),
      entry: contact,
    }));
    const createdIds = await createImportedRows(writer, contactsTable, rows, takenIds);
    slice.forEach(({ contact }, index) => ids.set(contact, createdIds[index]));
  });
  return ids;
}

async function writeContacts(
  writer: Writer,
  plan: ImportPlan<ContactsPlan>,
  progress: Progress,
): Promise<void> {
  const share = plan.added.length / (plan.added.length + plan.completed.length);
  await createContacts(writer, plan.added, plan.takenIds, stage(progress, 0, share));
  await inSlices(plan.completed, stage(progress, share, 1), async (slice) => {
    for (const { contact, edits } of slice) await writer.update(contactsTable, contact, edits);
  });
}

async function writeDeals(
  writer: Writer,
  plan: ImportPlan<DealsPlan>,
  progress: Progress,
): Promise<void> {
  const slots = brokerageSlots(writer.membership.workspace.ownerRole);
  const profile = await readProfile(writer);
  const contacts = new Map(
    (await standingRows(writer.db, contactsTable)).map((each) => [each.id, each]),
  );
  const newIds = await createContacts(
    writer,
    plan.newParties,
    plan.takenIds,
    stage(progress, 0, 0.05),
  );

  function getPartyId(party: Party | undefined): string | null {
    return (party && ('id' in party ? party.id : newIds.get(party))) ?? null;
  }

  function buildDeal({ terms, parties, billedElsewhere }: AddedDeal): NewDeal {
    const ids = {
      sellerId: getPartyId(parties.seller),
      buyerId: getPartyId(parties.buyer),
      brokerId: getPartyId(parties.broker),
    };
    const brokerage = { ...NO_BROKERAGE };
    // The rates of a deal that was billed elsewhere are unknown, and today's would be a guess.
    for (const { side, field } of billedElsewhere ? [] : slots) {
      const id = ids[field];
      if (id !== null) brokerage[side] = ratesFor(contacts.get(id) ?? null, profile)[side];
    }
    return { ...terms, ...ids, brokerage, billedElsewhere };
  }

  // The server numbers deals as they arrive, so the oldest go first.
  await inSlices(inDateOrder(plan.added), stage(progress, 0.05, 1), (deals) => {
    const rows = deals.map((deal) => ({ idSeed: deal.idSeed, entry: buildDeal(deal) }));
    return createImportedRows(writer, dealsTable, rows, plan.takenIds);
  });
}

/** Writes all of the plan, or none of it. */
export async function commitImport(
  book: Book,
  plan: ImportPlan,
  progress: Progress,
): Promise<void> {
  if (openQuestions(plan).length > 0)
    throw new Error('The import has questions that are not answered');
  await book.write((writer) =>
    plan.kind === 'deals'
      ? writeDeals(writer, plan, progress)
      : writeContacts(writer, plan, progress),
  );
}
