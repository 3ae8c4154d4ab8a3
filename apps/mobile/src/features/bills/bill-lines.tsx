import type { Line } from '@dealbook/domain/bills/bill-line';
import { formatBrokerageRate } from '@dealbook/domain/brokerage/rate-words';
import { formatQuantity } from '@dealbook/domain/deals/unit-words';
import { isCounted } from '@dealbook/domain/deals/units';
import { formatWeight } from '@dealbook/domain/deliveries/weighing';
import { formatRupees } from '@dealbook/domain/numbers/money';
import type { Language } from '@dealbook/domain/text/language';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { useLanguage } from '../../i18n/use-language';
import { RowFrame } from '../../ui/list-row';
import { SectionHeader } from '../../ui/section-header';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { useDealWords } from '../deals/use-deal-words';
import { UnfoldingRows } from './unfolding-rows';

interface BillLinesProps {
  lines: readonly Line[];
  /** What changed deals would be charged now. They are listed first. */
  changed?: ReadonlyMap<string, number>;
}

export function BillLines({ lines, changed = new Map() }: BillLinesProps): ReactNode {
  const { t } = useTranslation('bills');
  const rank = ({ dealId }: Line): number => (changed.has(dealId) ? 0 : 1);
  return (
    <>
      <SectionHeader title={t('deals', { count: lines.length })} />
      <UnfoldingRows
        items={[...lines].sort((one, other) => rank(one) - rank(other))}
        first={20}
        row={(line) => <LineRow key={line.dealId} line={line} now={changed.get(line.dealId)} />}
      />
    </>
  );
}

/** `480 bags · 239.15 quintals · ₹10 per quintal`. */
function working(line: Line, language: Language): string {
  const { quantityMilli, quantityUnit, weightGrams, brokerageRate } = line;
  const parts = [
    quantityMilli && formatQuantity({ quantityMilli, quantityUnit }, language),
    weightGrams && isCounted(quantityUnit) && formatWeight(weightGrams, line, language),
    formatBrokerageRate(brokerageRate, quantityUnit, language),
  ];
  return parts.filter(Boolean).join(' · ');
}

function LineRow({ line, now }: { line: Line; now: number | undefined }): ReactNode {
  const { t } = useTranslation('bills', { keyPrefix: 'bill' });
  const language = useLanguage();
  const deal = [useDealWords().number(line), useDates().short(line.dealDate), line.item];
  return (
    <RowFrame onPress={() => router.push(`/deals/${line.dealId}`)}>
      <SplitRow
        align="flex-start"
        trailing={
          <Text variant="strong" figures>
            {formatRupees(line.brokeragePaise)}
          </Text>
        }
      >
        <Text variant="strong">{deal.join(' · ')}</Text>
      </SplitRow>
      <Text variant="caption">{t(line.side, { name: line.counterparty })}</Text>
      <Text variant="caption" color="muted">
        {working(line, language)}
      </Text>
      {now !== undefined && (
        <Text variant="label" color="danger">
          {t('now', { amount: formatRupees(now) })}
        </Text>
      )}
    </RowFrame>
  );
}
