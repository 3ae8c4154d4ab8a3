import { dealsOfSameDays } from '@dealbook/book/sending/to-send';
import { MAX_DEALS_IN_MESSAGE } from '@dealbook/domain/sending/send';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { CheckboxRow } from '../../ui/fields/checkbox-row';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/overlays/sheet';
import { useDealWords } from '../deals/use-deal-words';
import { useBookQuery } from '../session/use-book-query';

interface DealChooserProps {
  partyId: string;
  /** The deals with which the message was opened. */
  given: readonly string[];
  chosen: readonly string[];
  onChange: (chosen: string[]) => void;
}

/** Shows only when the party has more than one deal that the message could hold. */
export function DealChooser({ partyId, given, chosen, onChange }: DealChooserProps): ReactNode {
  const { t } = useTranslation(['sharing', 'common']);
  const words = useDealWords();
  const [open, setOpen] = useState(false);
  const { data: deals = [] } = useBookQuery(['dealsOfSameDays', partyId, given], (book) =>
    dealsOfSameDays(book, partyId, given),
  );
  if (deals.length < 2) return null;
  const isFull = chosen.length >= MAX_DEALS_IN_MESSAGE;
  const all = [...new Set([...chosen, ...deals.map(({ id }) => id)])].slice(
    0,
    MAX_DEALS_IN_MESSAGE,
  );
  const close = (): void => setOpen(false);
  return (
    <>
      <Chip
        label={t('deals.chosen', { chosen: chosen.length, total: deals.length })}
        trailingIcon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t('deals.title')}
        onClose={close}
        footer={
          <Row>
            <Button
              grow
              variant="secondary"
              label={t('deals.all')}
              disabled={all.length === chosen.length}
              onPress={() => onChange(all)}
            />
            <Button grow label={t('common:done')} onPress={close} />
          </Row>
        }
      >
        {deals.map((deal) => (
          <CheckboxRow
            key={deal.id}
            label={`${words.number(deal)} · ${words.goods(deal)}`}
            hint={words.bargain(deal)}
            value={chosen.includes(deal.id)}
            disabled={chosen.includes(deal.id) ? chosen.length === 1 : isFull}
            onChange={(isIn) =>
              onChange(isIn ? [...chosen, deal.id] : chosen.filter((id) => id !== deal.id))
            }
          />
        ))}
        {isFull && (
          <Banner tone="neutral" message={t('deals.most', { most: MAX_DEALS_IN_MESSAGE })} />
        )}
      </Sheet>
    </>
  );
}
