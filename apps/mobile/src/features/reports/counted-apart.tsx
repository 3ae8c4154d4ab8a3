import { LACKING } from '@dealbook/domain/reports/tally';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../ui/divider';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { RowFrame } from '../../ui/list-row';
import { Text } from '../../ui/text';
import type { CardProps } from './card-props';
import { openFigure } from './open-figure';

/** The deals that a total leaves out because they have no amount. */
export function CountedApart({ report, measure }: CardProps): ReactNode {
  const { t } = useTranslation('reports');
  const only = LACKING[measure];
  const count = report.total[only];
  if (count === 0) return null;
  return (
    <>
      <Divider />
      <RowFrame onPress={() => openFigure({ ...report.period, only })}>
        <Row>
          <Text grow variant="caption" color="warning">
            {t(`apart.${only}`, { count })}
          </Text>
          <Icon icon={ChevronRight} color="muted" size={18} />
        </Row>
      </RowFrame>
    </>
  );
}
