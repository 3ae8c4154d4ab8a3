import type { TypedDeal } from '@dealbook/domain/deals/deal-form';
import { readGoods } from '@dealbook/domain/deals/typed-goods';
import { dealValue, isTotalHidden } from '@dealbook/domain/deals/value';
import { formatRupees } from '@dealbook/domain/numbers/money';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/metrics';
import { useTextRoom } from '../../ui/theme/text-size';
import type { SectionProps } from './use-deal-form';
import { useObstacle } from './use-obstacle';
import type { SaveDeal } from './use-save-deal';

interface SaveBarProps extends SectionProps {
  save: SaveDeal;
  offersAnother: boolean;
}

export function SaveBar({ form, save, offersAnother }: SaveBarProps): ReactNode {
  const { t } = useTranslation(['dealForm', 'common']);
  const typed = useWatch({ control: form.control, compute: (values: TypedDeal) => values });
  const obstacle = useObstacle(typed);
  const { goods } = readGoods(typed);
  const value = goods && dealValue(goods);
  const hasTotal = goods !== null && !isTotalHidden(goods);
  const caption = value === null ? t('totalNeedsWeight') : t('total');
  const room = useTextRoom(72);
  const state = { disabled: obstacle !== null, busy: save.busy };
  return (
    <>
      <Banner tone="danger" message={save.problem} />
      <Row wrap style={{ columnGap: space.xl }}>
        <Row justify="space-between" style={styles.half}>
          <Text grow role="status" variant="caption" color="muted">
            {obstacle ?? (hasTotal && caption)}
          </Text>
          {hasTotal && (
            <Text variant="heading" figures>
              {value === null ? '—' : formatRupees(value)}
            </Text>
          )}
        </Row>
        <Row wrap style={styles.half}>
          {offersAnother && (
            <Button
              variant="secondary"
              label={t('saveAndAdd')}
              onPress={() => save.run('another')}
              {...state}
            />
          )}
          <Stack style={room}>
            <Button label={t('common:save')} onPress={() => save.run('show')} {...state} />
          </Stack>
        </Row>
      </Row>
    </>
  );
}

// Side by side at a desk, one above the other on a phone.
const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
