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
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/metrics';
import { useMinTextWidth } from '../../ui/theme/text-size';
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
  const minTextWidth = useMinTextWidth(72);
  const state = { disabled: obstacle !== null, busy: save.busy };
  return (
    <>
      <Banner tone="danger" message={save.problem} />
      <Row wrap style={{ columnGap: space.xl }}>
        <SplitRow
          style={styles.half}
          trailing={
            hasTotal && (
              <Text variant="heading" figures>
                {value === null ? '—' : formatRupees(value)}
              </Text>
            )
          }
        >
          <Text role="status" variant="caption" color="muted">
            {obstacle ?? (hasTotal && caption)}
          </Text>
        </SplitRow>
        <Row wrap style={styles.half}>
          {offersAnother && (
            <Button
              variant="secondary"
              label={t('saveAndAdd')}
              onPress={() => save.run('another')}
              {...state}
            />
          )}
          <Stack style={minTextWidth}>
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
