import { formatRupees } from '@dealbook/domain/numbers/money';
import { typedAmount, type ReceiptEntry, type TypedReceipt } from '@dealbook/domain/receipts/forms';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../ui/chip';
import { Columns } from '../../ui/columns';
import { FormDateField, FormTextField } from '../../ui/form/form-fields';
import { leadsTo } from '../../ui/form/leads-to';
import { Row, Stack } from '../../ui/layout';
import { useIsWide } from '../../ui/use-is-wide';

interface ReceiptFieldsProps {
  form: UseFormReturn<TypedReceipt, unknown, ReceiptEntry>;
  /** The balance without this receipt. */
  due: bigint;
  onDone: () => void;
}

export function ReceiptFields({ form, due, onDone }: ReceiptFieldsProps): ReactNode {
  const { t } = useTranslation('receipts', { keyPrefix: 'receipt' });
  const isWide = useIsWide();
  const { control } = form;
  const money = { control, prefix: '₹', inputMode: 'decimal' } as const;
  // A receipt may be all TDS or all discount, and then it needs no amount.
  const deduction = { ...money, onChangeText: () => void form.trigger('amount') };
  function takeAll(): void {
    form.setValue('amount', typedAmount(due), { shouldDirty: true, shouldValidate: true });
  }
  return (
    <>
      <Stack>
        {due > 0n && (
          <Row>
            <Chip label={t('whole', { amount: formatRupees(due) })} onPress={takeAll} />
          </Row>
        )}
        <FormTextField
          {...money}
          name="amount"
          label={t('amount')}
          autoFocus={isWide}
          {...leadsTo(form, 'tds')}
        />
      </Stack>
      <Columns>
        <FormTextField
          {...deduction}
          name="tds"
          label={t('tds')}
          hint={t('tdsHint')}
          {...leadsTo(form, 'discount')}
        />
        <FormTextField
          {...deduction}
          name="discount"
          label={t('discount')}
          {...leadsTo(form, 'reference')}
        />
      </Columns>
      <FormTextField
        control={control}
        name="reference"
        label={t('reference')}
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => onDone()}
      />
      <FormDateField control={control} name="receiptDate" label={t('date')} />
    </>
  );
}
