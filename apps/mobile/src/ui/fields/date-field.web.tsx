import { readTypedDate } from '@dealbook/domain/dates/typed-date';
import Calendar from 'lucide-react-native/icons/calendar';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { IconButton } from '../icon-button';
import type { DateFieldProps } from './date-field-props';
import { TextField } from './text-field';

const CALENDAR_ANCHOR = { position: 'absolute', inset: 0, width: 0, visibility: 'hidden' } as const;

/** A browser's own date field puts the month first in some locales, so only its calendar is used. */
export function DateField({
  value,
  onChange,
  min,
  max,
  label,
  hint,
  error,
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const calendar = useRef<HTMLInputElement>(null);
  const [typing, setTyping] = useState(false);
  const [typed, setTyped] = useState('');
  const spelt = value ? dates.full(value) : null;
  const problem = !spelt && typed.trim() ? t('dates.howToType') : error;

  function type(text: string): void {
    setTyping(true);
    setTyped(text);
    onChange(readTypedDate(text, dates.today()));
  }

  function leave(): void {
    setTyping(false);
    if (spelt) setTyped('');
  }

  return (
    <TextField
      label={label}
      hint={hint}
      error={typing && !spelt ? null : problem}
      placeholder={t('dates.pattern')}
      value={typing ? typed : (spelt ?? typed)}
      selectTextOnFocus
      onChangeText={type}
      onBlur={leave}
      suffix={
        <>
          <input
            ref={calendar}
            type="date"
            value={value ?? ''}
            min={min}
            max={max}
            onChange={(event) => {
              setTyped('');
              onChange(event.target.value || null);
            }}
            style={CALENDAR_ANCHOR}
          />
          <IconButton
            icon={Calendar}
            label={t('chooseDate')}
            color="muted"
            tabIndex={-1}
            onPress={() => calendar.current?.showPicker()}
          />
        </>
      }
    />
  );
}
