import { addDays } from '@dealbook/domain/dates/calendar-date';
import { latestDealDate } from '@dealbook/domain/deals/deal-rules';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { FormDateField } from '../../ui/form/form-fields';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/overlays/sheet';
import { AS_IF_TYPED, type SectionProps } from './use-deal-form';

/** Nearly every deal is today's, so the date stays in the header, and stands out when it is not. */
export function DateChip({ form }: SectionProps): ReactNode {
  const { t } = useTranslation(['dealForm', 'common']);
  const dates = useDates();
  const [open, setOpen] = useState(false);
  const date = useWatch({ control: form.control, name: 'dealDate' });
  const today = dates.today();
  const day = date ? dates.day(date) : t('common:chooseDate');
  const close = (): void => setOpen(false);

  function shortcut(label: string, chosen: string): ReactNode {
    function choose(): void {
      form.setValue('dealDate', chosen, AS_IF_TYPED);
      close();
    }
    return <Chip label={label} selected={chosen === date} onPress={choose} />;
  }

  return (
    <>
      <Chip
        icon={Calendar}
        label={date && date !== today ? dates.short(date) : day}
        accessibilityLabel={`${t('fields.dealDate')}: ${day}`}
        selected={date !== today}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t('date.title')}
        onClose={close}
        footer={<Button label={t('common:done')} onPress={close} />}
      >
        <Row wrap>
          {shortcut(t('date.today'), today)}
          {shortcut(t('date.yesterday'), addDays(today, -1))}
        </Row>
        <FormDateField
          control={form.control}
          name="dealDate"
          label={t('fields.dealDate')}
          max={latestDealDate(today)}
        />
      </Sheet>
    </>
  );
}
