import type { Answers } from '@dealbook/domain/import/answers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../ui/fields/choice-chips';
import { DateField } from '../../ui/fields/date-field';

const CHOICES = ['none', 'all', 'through'] as const;

interface BilledQuestionProps {
  /** Undefined until the answer is complete. */
  answer: Answers['billed'] | undefined;
  onChange: (answer: Answers['billed'] | undefined) => void;
}

export function BilledQuestion({ answer, onChange }: BilledQuestionProps): ReactNode {
  const { t } = useTranslation('import', { keyPrefix: 'questions.billed' });
  const [choice, setChoice] = useState<(typeof CHOICES)[number] | undefined>(
    typeof answer === 'object' ? 'through' : answer,
  );
  return (
    <>
      <ChoiceChips
        label={t('label')}
        hint={t('hint')}
        options={CHOICES.map((value) => ({ value, label: t(value) }))}
        value={choice ?? null}
        onChange={(value) => {
          setChoice(value);
          onChange(value === 'through' ? undefined : value);
        }}
      />
      {choice === 'through' && (
        <DateField
          label={t('date')}
          value={typeof answer === 'object' ? answer.through : null}
          onChange={(through) => onChange(through ? { through } : undefined)}
        />
      )}
    </>
  );
}
