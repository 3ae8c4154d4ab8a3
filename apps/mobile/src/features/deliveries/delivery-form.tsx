import {
  addDelivery,
  deleteDelivery,
  editDelivery,
} from '@dealbook/book/deliveries/change-delivery';
import type { Deal } from '@dealbook/domain/deals/deal';
import type { Delivery } from '@dealbook/domain/deliveries/delivery';
import {
  blankDelivery,
  deliveryFormSchema,
  typedDelivery,
} from '@dealbook/domain/deliveries/delivery-form';
import { pendingQuantity } from '@dealbook/domain/deliveries/goods';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { RecordFormScreen } from '../../ui/form/record-form-screen';
import { useDealWords } from '../deals/use-deal-words';
import { useBook } from '../session/book-context';
import { DeliveryFields } from './delivery-fields';
import { DeliveryWarnings } from './delivery-warnings';
import { useDeliveries } from './use-deliveries';

/** `shown` is the delivery being edited, as the form first showed it. */
export function DeliveryForm({ deal, shown }: { deal: Deal; shown?: Delivery }): ReactNode {
  const { t } = useTranslation('deliveries');
  const book = useBook();
  const words = useDealWords();
  const others = useDeliveries(deal.id)?.filter(({ id }) => id !== shown?.id);
  const rules = deliveryFormSchema(deal.quantityUnit, book.today());
  const form = useForm({
    defaultValues: shown ? typedDelivery(deal, shown) : blankDelivery(deal, book.today()),
    resolver: zodResolver(rules),
    mode: 'onTouched',
  });
  const entry = rules.safeParse(useWatch({ control: form.control })).data;
  return (
    <RecordFormScreen
      form={form}
      getText={(key) => t(key)}
      subtitle={`${words.number(deal)} · ${words.goods(deal)}`}
      parent={`/deals/${deal.id}`}
      onSave={(delivery) =>
        shown ? editDelivery(book, shown, delivery) : addDelivery(book, deal.id, delivery)
      }
      onDelete={shown && (() => deleteDelivery(book, shown))}
      summary={
        entry &&
        others && (
          <DeliveryWarnings deal={deal} entry={entry} others={others} editedId={shown?.id} />
        )
      }
    >
      {(submit) => (
        <>
          {deal.status === 'delivered' && <Banner message={t('onClosed')} />}
          <DeliveryFields
            form={form}
            deal={deal}
            pending={others ? pendingQuantity(deal, others) : 0}
            onDone={submit}
          />
        </>
      )}
    </RecordFormScreen>
  );
}
