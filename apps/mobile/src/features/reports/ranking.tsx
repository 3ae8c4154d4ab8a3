import type { FigureFilter } from '@dealbook/book/reports/figure-filter';
import {
  formatAmount,
  largestFirst,
  type Measure,
  type Tally,
} from '@dealbook/domain/reports/tally';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { openFigure } from './open-figure';

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

interface RankingProps {
  title: string;
  /** At the far end of the title. */
  aside?: ReactNode;
  rows: readonly (Tally & { name: string; details?: string[]; filter: FigureFilter })[];
  measure: Measure;
  children?: ReactNode;
}

export function Ranking({ title, aside, rows, measure, children }: RankingProps): ReactNode {
  const { t } = useTranslation('reports');
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <Card role="group" aria-label={title} gap="none" padding="none">
      <Row
        wrap
        paddingX="lg"
        justify="space-between"
        style={{ minHeight: 56, alignContent: 'center' }}
      >
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {aside}
      </Row>
      {largestFirst(rows, measure)
        .slice(0, shown)
        .map(({ name, details = [], filter, ...tally }) => (
          <Fragment key={filter.contactId ?? name}>
            <Divider />
            <ListRow
              title={name}
              subtitle={[t('deals', { count: tally.deals }), ...details].join(' · ')}
              value={formatAmount(tally, measure)}
              onPress={() => openFigure(filter)}
            />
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
