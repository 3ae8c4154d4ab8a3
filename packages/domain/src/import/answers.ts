import type { CalendarDate } from '../dates/calendar-date';
import type { DealStatus } from '../deals/status';
import type { QuantityUnit, RateUnit } from '../deals/units';
import type { TradeRole } from '../workspaces/workspace';
import type { DateOrder } from './date-cells';

/** What a file may leave out. Each is asked once, and holds for the rows that do not say. */
export interface Answers {
  dateOrder: DateOrder;
  quantityUnit: QuantityUnit;
  rateUnit: RateUnit;
  /** What a candy weighs, where the file does not give its kilograms. */
  candy: RateUnit;
  maund: RateUnit;
  status: DealStatus;
  /** The deals whose brokerage was billed before the import. `through` is inclusive. */
  billed: 'none' | 'all' | { through: CalendarDate };
  categories: TradeRole[];
}

export type Question = keyof Answers;

/** These let a preview be drawn while a question is open. Nothing is imported on them. */
const MEANWHILE: Answers = {
  dateOrder: 'dayFirst',
  quantityUnit: 'bag',
  rateUnit: 'per_quintal',
  candy: 'per_candy_355',
  maund: 'per_20kg',
  status: 'open',
  billed: 'none',
  categories: ['buyer'],
};

export type Ask = <Asked extends Question>(question: Asked) => Answers[Asked];

/** `asked` gathers the questions that the rows turn out to raise. */
export function questioner(answers: Partial<Answers>): { ask: Ask; asked: Set<Question> } {
  const asked = new Set<Question>();
  return {
    asked,
    ask(question) {
      asked.add(question);
      return answers[question] ?? MEANWHILE[question];
    },
  };
}
