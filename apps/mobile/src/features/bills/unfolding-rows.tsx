import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { RowsCard } from '../../ui/card';

const MORE_ROWS = 50;

interface UnfoldingRowsProps<Item> {
  items: readonly Item[];
  /** How many show at first. */
  first: number;
  row: (item: Item) => ReactNode;
}

export function UnfoldingRows<Item>({ items, first, row }: UnfoldingRowsProps<Item>): ReactNode {
  const { t } = useTranslation('bills');
  const [shown, setShown] = useState(first);
  return (
    <RowsCard>
      {items.slice(0, shown).map(row)}
      {items.length > shown && (
        <Button
          variant="text"
          label={t('bill.showMore')}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </RowsCard>
  );
}
