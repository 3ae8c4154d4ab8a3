import { openAccounts, type NamedAccount } from '@dealbook/book/receipts/accounts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTotalsQuery } from '../reports/use-totals-query';

/** One party's advance pays no other's debt, so `due` adds the debts alone. */
export function useOpenAccounts(): { query: UseQueryResult<NamedAccount[]>; due: bigint } {
  const query = useTotalsQuery(['openAccounts'], openAccounts);
  const debts = query.data?.filter(({ balance }) => balance > 0n) ?? [];
  return { query, due: debts.reduce((sum, { balance }) => sum + balance, 0n) };
}
