import { saveOpeningBalance } from '@dealbook/book/receipts/change-account';
import { partyName } from '@dealbook/domain/contacts/contact';
import { financialYear } from '@dealbook/domain/dates/calendar-date';
import { openingFormSchema, typedOpening } from '@dealbook/domain/receipts/forms';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { FormChoiceChips, FormDateField, FormTextField } from '../../ui/form/form-fields';
import { useAction } from '../../ui/form/use-action';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { goBack } from '../../ui/screen/go-back';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useBook } from '../session/book-context';
import { WithAccount, type AccountProps } from './with-account';

const DIRECTIONS = ['due', 'advance'] as const;

export function OpeningScreen(): ReactNode {
  return <WithAccount screen={OpeningForm} />;
}

function OpeningForm({ contact, account }: AccountProps): ReactNode {
  const { t } = useTranslation(['receipts', 'common']);
  const book = useBook();
  const [shown] = useState(account.opening);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: typedOpening(
      shown ?? { balanceDate: financialYear(book.today()).from, balancePaise: 0 },
    ),
    resolver: zodResolver(openingFormSchema(book.today())),
    mode: 'onTouched',
  });
  const parent = `/collect/${contact.id}`;
  const leave = useLeaveGuard(formState.isDirty);
  const save = useAction(() =>
    handleSubmit(async (entry) => {
      await saveOpeningBalance(book, contact.id, shown, entry);
      leave(() => goBack(parent));
    })(),
  );
  const directions = DIRECTIONS.map((value) => ({ value, label: t(`opening.${value}`) }));
  return (
    <Screen
      title={t('opening.title')}
      subtitle={partyName(contact)}
      back={parent}
      footer={<Button label={t('common:save')} busy={save.busy} onPress={save.run} />}
    >
      <Text color="muted">{t('opening.intro')}</Text>
      <FormChoiceChips
        control={control}
        name="direction"
        label={t('opening.title')}
        options={directions}
      />
      <FormTextField
        control={control}
        name="amount"
        label={t('opening.amount')}
        hint={t('opening.amountHint')}
        prefix="₹"
        inputMode="decimal"
      />
      <FormDateField control={control} name="balanceDate" label={t('opening.date')} />
    </Screen>
  );
}
