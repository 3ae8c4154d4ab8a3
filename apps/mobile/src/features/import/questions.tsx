import { dealStatuses } from '@dealbook/domain/deals/status';
import { rateUnitName, unitPlural } from '@dealbook/domain/deals/unit-words';
import { quantityUnits, rateUnits } from '@dealbook/domain/deals/units';
import type { Answers, Question } from '@dealbook/domain/import/answers';
import { dateOrders } from '@dealbook/domain/import/date-cells';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Card } from '../../ui/card';
import { ChoiceChips, MultiChoiceChips } from '../../ui/fields/choice-chips';
import { SelectField } from '../../ui/fields/select-field';
import { Text } from '../../ui/text';
import { useCategoryOptions } from '../contacts/use-category-options';
import { BilledQuestion } from './billed-question';

const RATE_UNITS = {
  rateUnit: rateUnits,
  candy: ['per_candy_355', 'per_candy_356'],
  maund: ['per_20kg', 'per_40kg'],
} as const;

interface AnswerProps {
  answers: Partial<Answers>;
  onChange: (answers: Partial<Answers>) => void;
}

export function Questions({
  asked,
  ...props
}: AnswerProps & { asked: readonly Question[] }): ReactNode {
  const { t } = useTranslation('import');
  if (asked.length === 0) return null;
  return (
    <Card gap="md">
      <Text variant="heading">{t('questions.title')}</Text>
      {asked.map((question) => (
        <QuestionField key={question} question={question} {...props} />
      ))}
    </Card>
  );
}

function QuestionField({
  question,
  answers,
  onChange,
}: AnswerProps & { question: Question }): ReactNode {
  const { t } = useTranslation(['import', 'deals']);
  const language = useLanguage();
  const categories = useCategoryOptions();
  if (question === 'billed') {
    return (
      <BilledQuestion
        answer={answers.billed}
        onChange={(billed) => onChange({ ...answers, billed })}
      />
    );
  }
  const field = {
    label: t(`questions.${question}`),
    onChange: (answer: Answers[Question] | undefined) =>
      onChange({ ...answers, [question]: answer }),
  };
  switch (question) {
    case 'dateOrder': {
      const options = dateOrders.map((value) => ({ value, label: t(`questions.${value}`) }));
      return <ChoiceChips {...field} options={options} value={answers.dateOrder ?? null} />;
    }
    case 'status': {
      const standing = dealStatuses.filter((status) => status !== 'cancelled');
      const options = standing.map((value) => ({ value, label: t(`deals:status.${value}`) }));
      return <ChoiceChips {...field} options={options} value={answers.status ?? null} />;
    }
    case 'categories':
      return (
        <MultiChoiceChips
          {...field}
          options={categories}
          value={answers.categories ?? []}
          onChange={(chosen) => field.onChange(chosen.length > 0 ? chosen : undefined)}
        />
      );
    case 'quantityUnit': {
      const options = quantityUnits.map((value) => ({ value, label: unitPlural(value, language) }));
      return <SelectField {...field} options={options} value={answers.quantityUnit ?? null} />;
    }
    default: {
      const options = RATE_UNITS[question].map((value) => ({
        value,
        label: rateUnitName(value, language),
      }));
      return <SelectField {...field} options={options} value={answers[question] ?? null} />;
    }
  }
}
