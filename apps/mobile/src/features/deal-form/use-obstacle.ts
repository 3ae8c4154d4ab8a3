import type { TypedDeal } from '@dealbook/domain/deals/deal-form';
import { useTranslation } from 'react-i18next';
import { useProblems } from '../../i18n/use-problems';
import { useDealRules } from './use-deal-form';

/** In the order in which they stand on the screen. */
const REQUIRED = ['sellerId', 'buyerId', 'item', 'quantity', 'rate'] as const;

/** The first thing that keeps the deal from being saved, in words, or null when nothing does. */
export function useObstacle(typed: TypedDeal): string | null {
  const { t } = useTranslation('dealForm');
  const problems = useProblems();
  const issues = useDealRules().safeParse(typed).error?.issues ?? [];
  const required = REQUIRED.find((name) => issues.some(({ path }) => path[0] === name));
  const issue = issues.find(({ path }) => path[0] === required) ?? issues[0];
  if (!issue) return null;
  if (required && issue.message.endsWith('.required')) return t(`missing.${required}`);
  const field = t(`fields.${issue.path[0] as keyof TypedDeal}`);
  return t('wrong', { field, problem: problems.ofKey(issue.message) });
}
