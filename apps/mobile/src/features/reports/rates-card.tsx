import { itemRates } from '@dealbook/book/reports/item-rates';
import { nameKey } from '@dealbook/domain/text/name-key';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { UnitChooser } from '../../ui/fields/unit-chooser';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme/metrics';
import type { CardProps } from './card-props';
import { RateChart } from './rate-chart';
import { useTotalsQuery } from './use-totals-query';

export function RatesCard({ report: { period, items } }: Pick<CardProps, 'report'>): ReactNode {
  const { t } = useTranslation('reports');
  const [chosen, setChosen] = useState<string | null>(null);
  const options = [...items]
    .sort((one, other) => other.deals - one.deals)
    .map(({ item }) => ({ value: nameKey(item), label: item }));
  const { value = null, label: item = '' } =
    options.find((each) => each.value === chosen) ?? options[0] ?? {};
  const { data, isError } = useTotalsQuery(['itemRates', period, item], async (book) => ({
    item,
    trend: await itemRates(book, period, item),
  }));
  return (
    <Card style={{ paddingTop: space.xs }}>
      <Row justify="space-between" style={{ marginRight: -space.sm, marginBottom: -space.sm }}>
        <Text role="heading" aria-level={2} variant="heading">
          {t('rates.title')}
        </Text>
        <UnitChooser label={t('rates.item')} options={options} value={value} onChange={setChosen} />
      </Row>
      <Banner tone="danger" message={isError ? t('failed') : null} />
      {data && <RateChart key={data.item} {...data} />}
    </Card>
  );
}
