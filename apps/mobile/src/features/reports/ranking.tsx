import type { FigureFilter } from '@dealbook/book/reports/figure-filter';
import {
  formatAmount,
  LACKING,
  largestFirst,
  type Measure,
  type Tally,
} from '@dealbook/domain/reports/tally';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { openFigure } from './open-figure';

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

export interface Ranked extends Tally {
  name: string;
  details?: string[];
  filter: FigureFilter;
}

interface RankingProps {
  title: string;
  /** At the far end of the title. */
  aside?: ReactNode;
  rows: readonly Ranked[];
  measure: Measure;
  children?: ReactNode;
}

export function Ranking({ title, aside, rows, measure, children }: RankingProps): ReactNode {
  const { t } = useTranslation('reports');
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <Card role="group" aria-label={title} gap="none" padding="none">
      <Row wrap gap="none" paddingX="lg" paddingY="xs" justify="space-between">
        <Stack paddingY="md">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
        </Stack>
        {aside}
      </Row>
      {largestFirst(rows, measure)
        .slice(0, shown)
        .map((row) => (
          <Fragment key={row.filter.contactId ?? row.name}>
            <Divider />
            <RankedRow row={row} measure={measure} />
          </Fragment>
        ))}
      {rows.length > shown && (
        <>
          <Divider />
          <Button
            variant="text"
            label={t('showMore')}
            onPress={() => setShown(shown + MORE_ROWS)}
          />
        </>
      )}
      {children}
    </Card>
  );
}

function RankedRow({ row, measure }: { row: Ranked; measure: Measure }): ReactNode {
  const { t } = useTranslation('reports');
  const lack = LACKING[measure];
  const lacking = row[lack] > 0 ? [t(`lacking.${lack}`, { deals: row[lack] })] : [];
  return (
    <ListRow
      title={row.name}
      subtitle={[t('deals', { count: row.deals }), ...lacking, ...(row.details ?? [])].join(' · ')}
      value={formatAmount(row, measure)}
      onPress={() => openFigure(row.filter)}
    />
  );
}
