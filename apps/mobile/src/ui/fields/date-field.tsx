import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { localDate } from '@dealbook/domain/dates/calendar-date';
import { useDates } from '../../i18n/use-dates';
import { Button } from '../button';
import { Sheet } from '../overlays/sheet';
import { useColors } from '../theme/themed-styles';
import type { DateFieldProps } from './date-field-props';
import { PickerField } from './picker-field';

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactNode {
  const { t, i18n } = useTranslation();
  const dates = useDates();
  const { accent } = useColors();
  const [open, setOpen] = useState(false);
  const shown = value || dates.today();

  function choose(date: string): void {
    setOpen(false);
    onChange(date);
  }
  const picker = {
    mode: 'date',
    value: new Date(`${shown}T12:00:00`),
    minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59:59`) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(localDate(date.getTime())),
  } as const;

  return (
    <>
      <PickerField
        {...field}
        icon={Calendar}
        value={value ? dates.full(value) : null}
        placeholder={t('chooseDate')}
        onPress={() =>
          Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true)
        }
      />
      <Sheet
        open={open}
        title={field.label}
        onClose={() => setOpen(false)}
        footer={<Button label={t('done')} onPress={() => choose(shown)} />}
      >
        <DateTimePicker
          {...picker}
          display="inline"
          locale={i18n.language}
          accentColor={accent}
          style={{ alignSelf: 'center' }}
        />
      </Sheet>
    </>
  );
}
