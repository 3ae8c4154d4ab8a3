import type { PeriodReport } from '@dealbook/book/reports/report';
import { partySlots } from '@dealbook/domain/deals/parties';
import { formatQuantity } from '@dealbook/domain/deals/unit-words';
import { formatAmount } from '@dealbook/domain/reports/tally';
import type { TradeRole } from '@dealbook/domain/workspaces/workspace';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Chip } from '../../ui/chip';
import { RadioGroup } from '../../ui/fields/radio-group';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useBook } from '../session/book-context';
import type { CardProps } from './card-props';
import { CountedApart } from './counted-apart';
import { Ranking, type Ranked } from './ranking';

function partyRows({ parties, period }: PeriodReport, side: TradeRole): Ranked[] {
  return parties
    .filter((party) => party.side === side)
    .map((party) => ({ ...party, filter: { ...period, side, contactId: party.partyId } }));
}

export function TopPartiesCard({ report, measure }: CardProps): ReactNode {
  const { t } = useTranslation('reports');
  const slots = partySlots(useBook().membership.workspace.ownerRole);
  const sides = slots.filter(({ required }) => required).map(({ side }) => side);
  const [side = 'seller', setSide] = useState(sides[0]);
  const rows = partyRows(report, side);
  if (sides.length === 1) return <Ranking title={t(`top.${side}`)} rows={rows} measure={measure} />;
  const chooser = (
    <RadioGroup label={t('sides.title')}>
      <Row wrap>
        {sides.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={t(`sides.${each}`)}
            selected={each === side}
            onPress={() => setSide(each)}
          />
        ))}
      </Row>
    </RadioGroup>
  );
  return <Ranking title={t('top.parties')} aside={chooser} rows={rows} measure={measure} />;
}

export function TopItemsCard({ report, measure }: CardProps): ReactNode {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const rows = report.items.map(({ item, quantities, ...tally }) => ({
    ...tally,
    name: item,
    details: quantities.map((quantity) => formatQuantity(quantity, language)),
    filter: { ...report.period, item },
  }));
  return <Ranking title={t('top.items')} rows={rows} measure={measure} />;
}

/** In a seller's or a buyer's book: what is owed to each broker, or else what each brought. */
export function BrokersCard({ report, measure }: CardProps): ReactNode {
  const { t } = useTranslation('reports');
  const rows = partyRows(report, 'broker');
  if (rows.length === 0) return null;
  if (measure === 'value') return <Ranking title={t('top.broker')} rows={rows} measure={measure} />;
  const total = (
    <Text variant="heading" figures>
      {formatAmount(report.total, measure)}
    </Text>
  );
  return (
    <Ranking title={t('owed')} aside={total} rows={rows} measure={measure}>
      <CountedApart report={report} measure={measure} />
    </Ranking>
  );
}
