import type { BillTerms } from '@dealbook/book/bills/preview';
import { findLastBillDate } from '@dealbook/book/bills/read-bills';
import type { BillScope } from '@dealbook/book/bills/unbilled';
import { readProfile } from '@dealbook/book/workspace/profile';
import { billSeries } from '@dealbook/domain/bills/bill';
import { getEarliestBillDate } from '@dealbook/domain/bills/bill-date';
import { lacksGstin } from '@dealbook/domain/bills/draft';
import { gstRates, USUAL_GST_RATE } from '@dealbook/domain/bills/tax';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { Banner } from '../../ui/banner';
import { Columns } from '../../ui/columns';
import { DateField } from '../../ui/fields/date-field';
import { SelectField } from '../../ui/fields/select-field';
import { useBook } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';

type Choices = Omit<BillTerms, keyof BillScope | 'billDate'> & { billDate: string | null };

export interface TermsForm {
  terms: BillTerms;
  /** Null while what is typed is not a date. */
  billDate: string | null;
  dateError: string | null;
  choose: (changed: Partial<Choices>) => void;
  chargesGst: boolean;
  needsGstin: boolean;
  isComplete: boolean;
}

const GST_OPTIONS = gstRates.map((value) => ({ value, label: `${value}%` }));

function useBillDateError(billDate: string): string | null {
  const { t } = useTranslation(['bills', 'problems']);
  const dates = useDates();
  const series = billSeries(billDate);
  const { data: lastBillDate } = useBookQuery(['lastBillDate', series], (book) =>
    findLastBillDate(book, series),
  );
  const earliestDate = getEarliestBillDate(dates.today());
  if (billDate > dates.today()) return t('problems:date.future');
  if (billDate < earliestDate) return t('terms.tooEarly', { date: dates.full(earliestDate) });
  if (lastBillDate && billDate < lastBillDate) {
    return t('terms.beforeLastBill', { date: dates.full(lastBillDate) });
  }
  return null;
}

export function useTermsForm(scope: BillScope): TermsForm {
  const book = useBook();
  const { data: profile } = useBookQuery(['profile'], readProfile);
  const [choices, setChoices] = useState<Choices>({
    billDate: book.today(),
    gstRate: USUAL_GST_RATE,
    placeOfSupply: null,
  });
  const needsGstin = profile ? lacksGstin(profile) : false;
  const { billDate } = choices;
  const terms = { ...scope, ...choices, billDate: billDate ?? book.today() };
  const dateError = useBillDateError(terms.billDate);
  return {
    terms,
    billDate,
    dateError,
    choose: (changed) => setChoices({ ...choices, ...changed }),
    chargesGst: profile?.gstRegistered ?? false,
    needsGstin,
    isComplete: !needsGstin && billDate !== null && dateError === null,
  };
}

export function TermsFields({
  terms,
  billDate,
  dateError,
  choose,
  chargesGst,
  needsGstin,
}: TermsForm): ReactNode {
  const { t } = useTranslation('bills');
  const book = useBook();
  if (needsGstin) {
    const action = {
      label: t('needsGstin.action'),
      onPress: () => router.push('/settings/profile'),
    };
    return <Banner tone="warning" message={t('needsGstin.message')} action={action} />;
  }
  return (
    <Columns>
      <DateField
        label={t('terms.date')}
        value={billDate}
        min={getEarliestBillDate(book.today())}
        max={book.today()}
        error={dateError}
        onChange={(date) => choose({ billDate: date })}
      />
      {chargesGst && (
        <SelectField
          label={t('terms.gstRate')}
          options={GST_OPTIONS}
          value={terms.gstRate}
          onChange={(gstRate) => choose({ gstRate })}
        />
      )}
    </Columns>
  );
}
