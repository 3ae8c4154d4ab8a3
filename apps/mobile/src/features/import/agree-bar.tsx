import type { ImportPlan } from '@dealbook/book/import/plan-import';
import { countChanges, openQuestions } from '@dealbook/domain/import/plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { counted } from '../../i18n/counted';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

interface AgreeBarProps {
  plan: ImportPlan | null | undefined;
  /** How far the rows have been checked. Null once the plan is up to date. */
  checked: number | null;
  onAgree: (plan: ImportPlan) => void;
}

export function AgreeBar({ plan, checked, onAgree }: AgreeBarProps): ReactNode {
  const { t } = useTranslation('import');
  if (checked !== null) {
    return (
      <>
        <ProgressBar label={t('working.checking')} value={checked} />
        <Button label={t('working.checking')} disabled onPress={() => undefined} />
      </>
    );
  }
  if (!plan) return null;
  const changes = countChanges(plan);
  const unanswered = openQuestions(plan).length;
  const obstacle =
    changes === 0
      ? t('agree.nothing')
      : unanswered > 0 && t('agree.unanswered', { count: unanswered });
  const note =
    obstacle || (plan.problems.length > 0 && t('agree.skipping', counted(plan.problems.length)));
  return (
    <>
      {note && (
        <Text variant="caption" color="muted" align="center">
          {note}
        </Text>
      )}
      <Button
        label={t(`agree.${plan.kind}`, counted(changes))}
        disabled={obstacle !== false}
        onPress={() => onAgree(plan)}
      />
    </>
  );
}
