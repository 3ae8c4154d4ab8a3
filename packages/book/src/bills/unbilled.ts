import type { PayingSide } from '@dealbook/domain/brokerage/brokerage';
import type { DateRange } from '@dealbook/domain/dates/calendar-date';
import { sql, type RawBuilder } from 'kysely';
import type { Book } from '../book';
import type { DealSide } from '../brokerage/apply-rates';
import { partyNames } from '../reports/group-names';
import { exactSum } from '../store/exact-sum';

/** Which deals go on the bills. */
export interface BillScope {
  period: DateRange;
  withUndelivered: boolean;
}

export interface UnbilledParty {
  partyId: string;
  name: string;
  /** Those that have an amount. */
  deals: number;
  paise: bigint;
  /** Those with no rate, or with one that cannot be computed. */
  unpriced: number;
}

export interface UnbilledSide extends DealSide {
  paise: number | null;
  hasRate: 0 | 1;
}

/** Excludes sides with a rate of zero, deals billed elsewhere, and deals that the server refused. */
function buildSidesQuery(
  { period, withUndelivered }: BillScope,
  partyId?: string,
): RawBuilder<unknown> {
  const select = (side: PayingSide): RawBuilder<unknown> => sql`
    select id as dealId, dealDate, sortNo,
      ${side} as side, brokerage ->> ${side} is not null as hasRate,
      ${sql.id(`${side}Id`)} as payerId, ${sql.id(`${side}BrokeragePaise`)} as paise
    from deals
    where dealDate between ${period.from} and ${period.to} and deleted = 0
      and paise is not 0 and billedElsewhere = 0
      and ${withUndelivered ? sql`status != 'cancelled'` : sql`status = 'delivered'`}
      and ${partyId === undefined ? sql`true` : sql`payerId = ${partyId}`}
      and (version != 0 or id not in (select rowId from pendingChanges where refusal is not null))
      and not exists (
        select 1 from billLines join bills on bills.id = billId
        where billLines.dealId = deals.id and billLines.side = ${side} and cancelledAt is null
      )`;
  return sql`(${select('seller')} union all ${select('buyer')})`;
}

/** The largest amount first. */
export async function unbilledParties(book: Book, scope: BillScope): Promise<UnbilledParty[]> {
  const { rows } = await sql<Omit<UnbilledParty, 'name' | 'paise'> & { total: string }>`
    select payerId as partyId, count(paise) as deals, count(*) - count(paise) as unpriced,
      ${exactSum(sql.ref('paise'))} as total
    from ${buildSidesQuery(scope)} group by payerId order by sum(paise) desc, payerId`.execute(
    book.db,
  );
  const names = await partyNames(
    book,
    rows.map(({ partyId }) => partyId),
  );
  return rows.map(({ total, ...row }) => ({
    ...row,
    name: names.get(row.partyId) ?? '',
    paise: BigInt(total),
  }));
}

/** The sides of `partyId`, or of every party without it. Oldest first. */
export async function listUnbilledSides(
  { db }: Book,
  scope: BillScope,
  partyId?: string,
): Promise<UnbilledSide[]> {
  const { rows } = await sql<UnbilledSide>`
    select dealId, side, payerId as partyId, paise, hasRate
    from ${buildSidesQuery(scope, partyId)} order by dealDate, sortNo, dealId`.execute(db);
  return rows;
}

export function totalUnbilled(parties: readonly UnbilledParty[]): bigint {
  return parties.reduce((sum, { paise }) => sum + paise, 0n);
}
