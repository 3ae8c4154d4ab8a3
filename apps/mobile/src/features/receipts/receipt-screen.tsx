import { deleteReceipt, saveReceipt } from '@dealbook/book/receipts/change-account';
import { findRow } from '@dealbook/book/store/read-rows';
import { partyName } from '@dealbook/domain/contacts/contact';
import { receiptFormSchema, typedReceipt } from '@dealbook/domain/receipts/forms';
import { receiptsTable, settledPaise, type Receipt } from '@dealbook/domain/receipts/receipt';
import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FactRow } from '../../ui/fact-row';
import { RecordFormScreen } from '../../ui/form/record-form-screen';
import { UnreadScreen } from '../../ui/screen/unread-screen';
import { useBook } from '../session/book-context';
import { useBookSnapshot } from '../session/use-book-snapshot';
import { ReceiptFields } from './receipt-fields';
import { useBalanceWords } from './use-balance-words';
import { WithAccount, type AccountProps } from './with-account';

export function ReceiptScreen(): ReactNode {
  return <WithAccount screen={NewOrEdited} />;
}

function NewOrEdited(props: AccountProps): ReactNode {
  const { t } = useTranslation('receipts', { keyPrefix: 'receipt' });
  const { edit = '' } = useLocalSearchParams<{ edit?: string }>();
  const query = useBookSnapshot([edit], ({ db }) => findRow(db, receiptsTable, edit));
  const shown = query.data?.partyId === props.contact.id && !query.data.deleted ? query.data : null;
  if (shown || !edit) return <ReceiptForm {...props} shown={shown} />;
  return <UnreadScreen title={t('edit')} back="/collect" query={query} missing={t('gone')} />;
}

function ReceiptForm({
  contact,
  account,
  shown,
}: AccountProps & { shown: Receipt | null }): ReactNode {
  const { t } = useTranslation('receipts', { keyPrefix: 'receipt' });
  const book = useBook();
  const inWords = useBalanceWords();
  const rules = receiptFormSchema(book.today());
  const form = useForm({
    defaultValues: typedReceipt(shown, book.today()),
    resolver: zodResolver(rules),
    mode: 'onTouched',
  });
  const entry = rules.safeParse(useWatch({ control: form.control })).data;
  const due =
    account.balance - BigInt(account.postings.find(({ id }) => id === shown?.id)?.paise ?? 0);
  return (
    <RecordFormScreen
      form={form}
      getText={(key) => t(key)}
      subtitle={partyName(contact)}
      parent={`/collect/${contact.id}`}
      onSave={(receipt) => saveReceipt(book, contact.id, shown, receipt)}
      onDelete={shown ? () => deleteReceipt(book, shown) : undefined}
      summary={
        <FactRow
          strong
          label={t('after')}
          value={entry && inWords(due - BigInt(settledPaise(entry)))}
        />
      }
    >
      {(submit) => <ReceiptFields form={form} due={due} onDone={submit} />}
    </RecordFormScreen>
  );
}
