import { partyName, type Contact } from '../contacts/contact';
import type { CalendarDate, DateRange } from '../dates/calendar-date';
import type { Parties } from '../deals/parties';
import { dealValue } from '../deals/value';
import { inSlices, stage, type Progress } from '../sheets/progress';
import { tradeRoles, type TradeRole } from '../workspaces/workspace';
import { questioner, type Answers, type Ask } from './answers';
import { dealReader, type WrittenDeal } from './deal-rows';
import { getDealIdSeed } from './id-seed';
import { knownDeals, type ComparedDeal } from './known-deals';
import type { Layout } from './layout';
import { mayBeOneCity, partyFinder, partyKey, type Party, type PartyFinder } from './party-finder';
import type { AddedDeal, DealsPlan, PlannedDeal } from './plan';
import { readRows, type Problem } from './read-rows';

export type BookedDeal = ComparedDeal['terms'] & Parties;

/** The book into which deals would go. */
interface Destination {
  ownerRole: TradeRole;
  today: CalendarDate;
  contacts: readonly Contact[];
  dealsIn: (period: DateRange) => Promise<BookedDeal[]>;
}

/** By name and not by id, since a file cannot tell two people of one firm apart. */
function partiesKey(partyOn: (side: TradeRole) => Party | undefined): string {
  return tradeRoles
    .map(partyOn)
    .map((party) => (party ? partyKey(partyName(party)) : ''))
    .join('\n');
}

/** `deals` are in date order. */
async function siftKnown(
  deals: readonly WrittenDeal[],
  book: Destination,
  finder: PartyFinder,
  progress: Progress,
): Promise<Map<WrittenDeal, PlannedDeal>> {
  const known = new Map<WrittenDeal, PlannedDeal>();
  const [from, to] = [deals[0]?.terms.dealDate, deals.at(-1)?.terms.dealDate];
  const booked = from && to ? await book.dealsIn({ from, to }) : [];
  if (booked.length === 0) return known;

  const contacts = new Map<string | null, Contact>(book.contacts.map((each) => [each.id, each]));
  const standing = knownDeals();
  await inSlices(booked, stage(progress, 0, 1 / 3), (slice) => {
    for (const terms of slice) {
      standing.add({
        terms,
        parties: partiesKey((side) => contacts.get(terms[`${side}Id`])),
      });
    }
  });
  for (const [pass, claim] of [standing.claimSame, standing.claimCorrected].entries()) {
    await inSlices(deals, stage(progress, (pass + 1) / 3, (pass + 2) / 3), (slice) => {
      for (const deal of slice.filter((each) => !known.has(each))) {
        const parties: PlannedDeal['parties'] = Object.fromEntries(
          deal.parties.map((party) => [party.side, finder.find(party)[0]]),
        );
        const compared = { terms: deal.terms, parties: partiesKey((side) => parties[side]) };
        if (claim(compared)) known.set(deal, { ...deal, parties });
      }
    });
  }
  return known;
}

function partyProblem({ line, parties }: WrittenDeal, found: readonly Party[][]): Problem | null {
  for (const [at, { side, name, city }] of parties.entries()) {
    const [party, rival] = found[at] ?? [];
    const isRepeated = parties
      .slice(0, at)
      .some((other, earlier) =>
        party
          ? party === found[earlier]?.[0]
          : partyKey(other.name) === partyKey(name) && mayBeOneCity(other.city, city),
      );
    if (rival || isRepeated) {
      return {
        line,
        field: side,
        value: name,
        message: rival ? 'cell.namesakes' : 'party.repeated',
      };
    }
  }
  return null;
}

/** Registers round to the rupee. */
function isTotalInDoubt({ terms, total }: PlannedDeal): boolean {
  const value = total ? dealValue(terms) : null;
  return value !== null && Math.abs(value - (total ?? 0)) > 100;
}

function isBilledElsewhere({ terms, parties }: WrittenDeal, ask: Ask): boolean {
  // A deal with one party is a seller's or buyer's direct deal, which has no brokerage.
  if (parties.length === 1) return false;
  const billed = ask('billed');
  return typeof billed === 'object' ? terms.dealDate <= billed.through : billed === 'all';
}

function addDeal(plan: DealsPlan, deal: WrittenDeal, finder: PartyFinder, ask: Ask): void {
  const found = deal.parties.map(finder.find);
  const problem = partyProblem(deal, found);
  if (problem) {
    plan.problems.push(problem);
    return;
  }
  const planned: AddedDeal = {
    ...deal,
    parties: {},
    idSeed: getDealIdSeed(deal),
    billedElsewhere: isBilledElsewhere(deal, ask),
  };
  deal.parties.forEach((written, index) => {
    const known = found[index]?.[0];
    const party = known ?? finder.create(written);
    if (!known) plan.newParties.push({ line: deal.line, contact: party });
    if (!('id' in party) && !party.categories.includes(written.side))
      party.categories.push(written.side);
    planned.parties[written.side] = party;
  });
  plan.added.push(planned);
  if (isTotalInDoubt(planned)) plan.doubted.push(planned);
}

export function inDateOrder<Dated extends Pick<WrittenDeal, 'terms'>>(
  deals: readonly Dated[],
): Dated[] {
  return [...deals].sort(
    ({ terms: one }, { terms: other }) =>
      Number(one.dealDate > other.dealDate) - Number(one.dealDate < other.dealDate),
  );
}

export async function planDeals(
  layout: Layout,
  answers: Partial<Answers>,
  book: Destination,
  progress: Progress,
): Promise<DealsPlan> {
  const { ask, asked } = questioner(answers);
  const reader = dealReader(layout, book.ownerRole, book.today, ask);
  const { entries, problems } = await readRows(layout, reader, stage(progress, 0, 0.6));
  const finder = partyFinder(book.contacts);
  const known = await siftKnown(inDateOrder(entries), book, finder, stage(progress, 0.6, 0.8));
  const plan: DealsPlan = {
    kind: 'deals',
    added: [],
    known: [],
    newParties: [],
    doubted: [],
    problems,
    questions: [],
    answers,
  };
  await inSlices(entries, stage(progress, 0.8, 1), (deals) => {
    for (const deal of deals) {
      const booked = known.get(deal);
      if (booked) plan.known.push(booked);
      else addDeal(plan, deal, finder, ask);
    }
  });
  problems.sort((one, other) => one.line - other.line);
  // With nothing to add, only the order of the dates can change that.
  const questions = [...asked].filter((open) => plan.added.length > 0 || open === 'dateOrder');
  return { ...plan, questions };
}
