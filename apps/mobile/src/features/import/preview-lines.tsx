import { partyName } from '@dealbook/domain/contacts/contact';
import { formatNonBreakingPhone } from '@dealbook/domain/contacts/phone';
import { formatDate } from '@dealbook/domain/dates/date-words';
import { dealValue } from '@dealbook/domain/deals/value';
import { contactFields } from '@dealbook/domain/import/fields';
import type { Completion, PlannedContact, PlannedDeal } from '@dealbook/domain/import/plan';
import type { Problem } from '@dealbook/domain/import/read-rows';
import { formatRupees } from '@dealbook/domain/numbers/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { useProblems } from '../../i18n/use-problems';
import { Row } from '../../ui/layout';
import { RowFrame } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useDealWords } from '../deals/use-deal-words';
import { rowReason } from './reasons';

interface DealLineProps {
  deal: PlannedDeal;
  /** False while a unit is still to be chosen, when figures would only be a guess. */
  hasUnits: boolean;
  isDoubted?: boolean;
}

export function DealLine({ deal, hasUnits, isDoubted }: DealLineProps): ReactNode {
  const { t } = useTranslation(['import', 'deals']);
  const language = useLanguage();
  const words = useDealWords();
  const {
    line,
    terms,
    parties: { seller, buyer, broker },
    total,
  } = deal;
  const value = hasUnits ? dealValue(terms) : null;
  const parties = [seller, buyer].flatMap((party) => (party ? partyName(party) : [])).join(' → ');
  return (
    <RowFrame>
      <Row align="baseline">
        <Text grow variant="heading">
          {words.goods(terms)}
        </Text>
        <Text variant="strong" figures>
          {value === null ? '—' : formatRupees(value)}
        </Text>
      </Row>
      <Text>
        {broker ? t('deals:parties.via', { parties, broker: partyName(broker) }) : parties}
      </Text>
      {hasUnits && (
        <Text variant="caption" color="muted">
          {words.bargain(terms)}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {[t('preview.line', { line }), formatDate(terms.dealDate, language)].join(' · ')}
      </Text>
      {isDoubted && total !== null && (
        <Text variant="label" color="warning">
          {t('preview.fileTotal', { total: formatRupees(total) })}
        </Text>
      )}
    </RowFrame>
  );
}

export function ContactLine({
  line,
  contact,
  note,
}: PlannedContact & { note?: string }): ReactNode {
  const { t } = useTranslation(['import', 'contacts']);
  const { name, firm, city, phone, categories } = contact;
  const details = [
    firm && firm !== name && name,
    city,
    phone && formatNonBreakingPhone(phone),
  ].filter(Boolean);
  const roles = categories.map((category) => t(`contacts:category.${category}`)).join(', ');
  return (
    <RowFrame>
      <Text variant="heading">{partyName(contact)}</Text>
      {details.length > 0 && <Text>{details.join(' · ')}</Text>}
      <Text variant="caption" color="muted">
        {[t('preview.line', { line }), note ?? roles].join(' · ')}
      </Text>
    </RowFrame>
  );
}

export function CompletionLine({ line, contact, edits }: Completion): ReactNode {
  const { t } = useTranslation('import');
  const names = contactFields
    .flatMap((field) => (field in edits ? t(`field.${field}`) : []))
    .join(', ');
  return (
    <ContactLine
      line={line}
      contact={{ ...contact, ...edits }}
      note={t('preview.gains', { names })}
    />
  );
}

export function ProblemLine({ problem }: { problem: Problem }): ReactNode {
  const { t } = useTranslation('import');
  const reason = rowReason(t, problem, useProblems().ofKey(problem.message));
  return (
    <RowFrame>
      <Text variant="strong" color="danger">
        {t('preview.line', { line: problem.line })}
      </Text>
      <Text>{reason}</Text>
    </RowFrame>
  );
}
