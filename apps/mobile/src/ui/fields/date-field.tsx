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
  const selectedDate = value || dates.today();

  function confirmDate(date: string): void {
    setOpen(false);
    onChange(date);
  }
  const pickerProps = {
    mode: 'date',
    value: new Date(`${selectedDate}T12:00:00`),
    minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59:59`) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(localDate(date.getTime())),
  } as const;

  function openPicker(): void {
    if (Platform.OS === 'android') {
      // The default button labels follow the device's language, not the app's.
      DateTimePickerAndroid.open({
        ...pickerProps,
        positiveButton: { label: t('done') },
        negativeButton: { label: t('cancel') },
      });
    } else {
      setOpen(true);
    }
  }

  return (
    <>
      <PickerField
        {...field}
        icon={Calendar}
        value={value ? dates.full(value) : null}
        placeholder={t('chooseDate')}
        onPress={openPicker}
      />
      <Sheet
        open={open}
        title={field.label}
        onClose={() => setOpen(false)}
        footer={<Button label={t('done')} onPress={() => confirmDate(selectedDate)} />}
      >
        <DateTimePicker
          {...pickerProps}
          display="inline"
          locale={i18n.language}
          accentColor={accent}
          style={{ alignSelf: 'center' }}
        />
      </Sheet>
    </>
  );
}
