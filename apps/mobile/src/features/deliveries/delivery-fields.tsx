import type { Deal } from '@dealbook/domain/deals/deal';
import { unitPlural } from '@dealbook/domain/deals/unit-words';
import { isCounted, weighedUnits } from '@dealbook/domain/deals/units';
import type { DeliveryEntry, TypedDelivery } from '@dealbook/domain/deliveries/delivery-form';
import { plainDecimal } from '@dealbook/domain/numbers/decimal';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Chip } from '../../ui/chip';
import { Columns } from '../../ui/columns';
import { FormDateField, FormTextField, FormUnitChooser } from '../../ui/form/form-fields';
import { leadsTo } from '../../ui/form/leads-to';
import { Row, Stack } from '../../ui/layout';
import { useQuantityWords } from './use-quantity-words';

interface DeliveryFieldsProps {
  form: UseFormReturn<TypedDelivery, unknown, DeliveryEntry>;
  deal: Deal;
  /** What would be pending without this delivery. */
  pending: number;
}

/** `onDone` is Enter in the last typed field. */
export function DeliveryFields({
  onDone,
  ...props
}: DeliveryFieldsProps & { onDone: () => void }): ReactNode {
  const { t } = useTranslation('deliveries', { keyPrefix: 'fields' });
  const language = useLanguage();
  const { form, deal } = props;
  const { control } = form;
  const code = { control, autoCapitalize: 'characters', autoCorrect: false } as const;
  const units = weighedUnits.map((value) => ({ value, label: unitPlural(value, language) }));
  return (
    <>
      <QuantityField {...props} />
      {isCounted(deal.quantityUnit) && (
        <FormTextField
          control={control}
          name="netWeight"
          label={t('netWeight')}
          placeholder={t('ifWeighed')}
          inputMode="decimal"
          suffix={
            <FormUnitChooser
              control={control}
              name="weightUnit"
              label={t('weightUnit')}
              options={units}
            />
          }
          {...leadsTo(form, 'truckNo')}
        />
      )}
      <Columns>
        <FormTextField {...code} name="truckNo" label={t('truckNo')} {...leadsTo(form, 'billNo')} />
        <FormTextField
          {...code}
          name="billNo"
          label={t('billNo')}
          enterKeyHint="done"
          onSubmitEditing={() => onDone()}
        />
      </Columns>
      <FormDateField control={control} name="deliveryDate" label={t('date')} />
    </>
  );
}

/** For goods sold by weight, the quantity is the net weight. */
function QuantityField({ form, deal, pending }: DeliveryFieldsProps): ReactNode {
  const { t } = useTranslation('deliveries');
  const language = useLanguage();
  const inWords = useQuantityWords(deal);
  const counted = isCounted(deal.quantityUnit);
  function takeAll(): void {
    form.setValue('quantity', plainDecimal(pending, 3), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }
  return (
    <Stack>
      <FormTextField
        control={form.control}
        name="quantity"
        label={t(counted ? 'fields.quantity' : 'fields.netWeight')}
        inputMode={counted ? 'numeric' : 'decimal'}
        suffix={unitPlural(deal.quantityUnit, language)}
        autoFocus={!form.formState.defaultValues?.quantity}
        {...leadsTo(form, counted ? 'netWeight' : 'truckNo')}
      />
      {pending > 0 && (
        <Row>
          <Chip label={t('allPending', { pending: inWords(pending) })} onPress={takeAll} />
        </Row>
      )}
    </Stack>
  );
}
