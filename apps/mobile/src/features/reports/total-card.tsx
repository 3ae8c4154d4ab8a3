import { formatAmount } from '@dealbook/domain/reports/tally';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { FittedAmount } from '../../ui/fitted-amount';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { RowFrame } from '../../ui/list-row';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { useBook } from '../session/book-context';
import type { CardProps } from './card-props';
import { CountedApart } from './counted-apart';
import { openFigure } from './open-figure';
import { TimelineChart } from './timeline-chart';

export function TotalCard({ report, measure }: CardProps): ReactNode {
  const { t } = useTranslation('reports');
  const { ownerRole } = useBook().membership.workspace;
  const { period, total, timeline } = report;
  const title = t(measure === 'brokerage' ? 'total.brokerage' : `total.${ownerRole}`);
  return (
    <Card gap="none" padding="none">
      <RowFrame onPress={() => openFigure(period)}>
        <SplitRow
          paddingY="xs"
          trailing={
            <Row gap="xs">
              <Text variant="caption" color="muted">
                {t('deals', { count: total.deals })}
              </Text>
              <Icon icon={ChevronRight} color="muted" size={18} />
            </Row>
          }
        >
          <Text variant="caption" color="muted">
            {title}
          </Text>
        </SplitRow>
        <FittedAmount text={formatAmount(total, measure)} />
      </RowFrame>
      <Stack gap="sm" paddingX="lg" paddingY="md">
        <TimelineChart title={title} timeline={timeline} measure={measure} />
      </Stack>
      <CountedApart report={report} measure={measure} />
    </Card>
  );
}
