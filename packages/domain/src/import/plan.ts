import type { Contact, NewContact } from '../contacts/contact';
import type { TradeRole } from '../workspaces/workspace';
import type { Answers, Question } from './answers';
import type { WrittenDeal } from './deal-rows';
import type { IdSeed } from './id-seed';
import type { Party } from './party-finder';
import type { Problem } from './read-rows';

export interface PlannedDeal extends Omit<WrittenDeal, 'parties'> {
  parties: Partial<Record<TradeRole, Party>>;
}

export interface AddedDeal extends PlannedDeal {
  idSeed: IdSeed;
  billedElsewhere: boolean;
}

export interface PlannedContact {
  line: number;
  contact: NewContact;
}

/** A contact of the book, and what the file knows that it lacks. */
export interface Completion {
  line: number;
  contact: Contact;
  edits: Partial<NewContact>;
}

interface Outcome<Entry> {
  added: Entry[];
  /** Already in the book. */
  known: Entry[];
  problems: Problem[];
  /** What the rows left out, answered or not. */
  questions: Question[];
  answers: Partial<Answers>;
}

export interface DealsPlan extends Outcome<PlannedDeal> {
  kind: 'deals';
  added: AddedDeal[];
  newParties: PlannedContact[];
  /** Added deals whose total in the file is not what their quantity and rate come to. */
  doubted: PlannedDeal[];
}

export interface ContactsPlan extends Outcome<PlannedContact> {
  kind: 'contacts';
  completed: Completion[];
}

/** All that an import would do. The preview shows it, and agreeing writes exactly it. */
export type Plan = DealsPlan | ContactsPlan;

export function openQuestions({ questions, answers }: Plan): Question[] {
  return questions.filter((question) => answers[question] === undefined);
}

export function countChanges(plan: Plan): number {
  return plan.added.length + (plan.kind === 'contacts' ? plan.completed.length : 0);
}
