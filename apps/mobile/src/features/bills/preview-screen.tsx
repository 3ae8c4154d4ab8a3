import { issuePreviewed } from '@dealbook/book/bills/issue-bills';
import { previewBill, type Preview } from '@dealbook/book/bills/preview';
import { listGstStates } from '@dealbook/domain/bills/gst-states';
import { gstinState } from '@dealbook/domain/bills/gstin';
import { formatRupees } from '@dealbook/domain/numbers/money';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SelectField } from '../../ui/fields/select-field';
import { Screen } from '../../ui/screen/screen';
import { UnreadScreen } from '../../ui/screen/unread-screen';
import { useTotalsQuery } from '../reports/use-totals-query';
import { useBook } from '../session/book-context';
import { BillLines } from './bill-lines';
import { BillTotals } from './bill-totals';
import { BillersOnly } from './billers-only';
import { scopeFrom, type ScopeParams } from './preview-address';
import { TermsFields, useTermsForm, type TermsForm } from './terms-fields';
import { UnpricedDeals } from './unpriced-deals';
import { useBillingAction } from './use-billing-action';

export function PreviewScreen(): ReactNode {
  return (
    <BillersOnly>
      <NewBill />
    </BillersOnly>
  );
}

function NewBill(): ReactNode {
  const { t } = useTranslation('bills', { keyPrefix: 'preview' });
  const { party = '', ...params } = useLocalSearchParams<ScopeParams>();
  const form = useTermsForm(scopeFrom(params, useBook().today()));
  const { terms } = form;
  const query = useTotalsQuery(['billPreview', party, terms], (book) =>
    previewBill(book, party, terms),
  );
  // The new bill empties the live preview a moment before this screen is left.
  const [ordered, setOrdered] = useState<Preview | null>(null);
  const issue = useBillingAction(async (billing) => {
    if (!query.data) return;
    setOrdered(query.data);
    router.replace(`/bills/${await issuePreviewed(billing, query.data)}`);
  });
  const preview = issue.busy ? ordered : query.data;
  const header = { title: t('title'), back: '/bills' };
  if (!preview) return <UnreadScreen {...header} query={query} missing={t('gone')} />;

  const footer = (
    <>
      <Banner tone="danger" message={issue.problem} />
      <Button
        label={t('issue', { total: formatRupees(preview.head.totalPaise) })}
        disabled={!form.isComplete || query.isPlaceholderData}
        busy={issue.busy}
        onPress={issue.run}
      />
    </>
  );
  return (
    <Screen
      {...header}
      subtitle={preview.head.party.name}
      footer={preview.lines.length > 0 && footer}
    >
      <UnpricedDeals preview={preview} />
      <Draft preview={preview} form={form} />
    </Screen>
  );
}

function Draft({ preview, form }: { preview: Preview; form: TermsForm }): ReactNode {
  const { t } = useTranslation('bills');
  const language = useLanguage();
  const { head, lines, unpriced, overflow } = preview;
  if (lines.length === 0) {
    return (
      unpriced.length === 0 && <EmptyState icon={CircleCheck} title={t('nothingToBill.title')} />
    );
  }
  return (
    <>
      <BillTotals head={head} />
      <TermsFields {...form} />
      {head.placeOfSupply !== null && gstinState(head.party.taxId) === null && (
        <SelectField
          label={t('terms.placeOfSupply')}
          hint={t('terms.noGstin')}
          options={listGstStates(language).map(({ code, name }) => ({ value: code, label: name }))}
          value={head.placeOfSupply}
          onChange={(placeOfSupply) => form.choose({ placeOfSupply })}
        />
      )}
      {overflow > 0 && <Banner message={t('preview.overflow', { count: overflow })} />}
      <BillLines lines={lines} />
    </>
  );
}
