import { issueAll } from '@dealbook/book/bills/issue-bills';
import { totalUnbilled, type BillScope, type UnbilledParty } from '@dealbook/book/bills/unbilled';
import { formatRupees } from '@dealbook/domain/numbers/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FactRow } from '../../ui/fact-row';
import { Sheet } from '../../ui/overlays/sheet';
import { useToast } from '../../ui/overlays/use-toast';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { TermsFields, useTermsForm, type TermsForm } from './terms-fields';
import { useBillingAction } from './use-billing-action';

interface IssueAllProps {
  scope: BillScope;
  parties: readonly UnbilledParty[];
  onIssuing: (issuing: boolean) => void;
  onIssued: () => void;
}

export function IssueAll({ scope, parties, onIssuing, onIssued }: IssueAllProps): ReactNode {
  const { t } = useTranslation('bills');
  const toast = useToast();
  const form = useTermsForm(scope);
  const [open, setOpen] = useState(false);
  const [progress, setProgress] = useState({ done: 0, total: 1 });
  const billable = parties.filter(({ deals }) => deals > 0);
  const issue = useBillingAction(async (billing) => {
    const report = (done: number): void => setProgress({ done, total: billable.length });
    report(0);
    onIssuing(true);
    const billed = issueAll(billing, billable, form.terms, report);
    const { issued, skipped } = await billed.finally(() => onIssuing(false));
    const notes = [
      t('all.issued', { count: issued }),
      skipped > 0 && t('all.skipped', { count: skipped }),
    ];
    setOpen(false);
    toast({ message: notes.filter(Boolean).join('. ') });
    if (skipped === 0) onIssued();
  });
  const footer = (
    <>
      <Banner tone="danger" message={issue.problem} />
      <Button
        label={t('all.issue')}
        disabled={!form.isComplete}
        busy={issue.busy}
        onPress={issue.run}
      />
    </>
  );
  return (
    <>
      {billable.length > 1 && (
        <Button label={t('all.open', { count: billable.length })} onPress={() => setOpen(true)} />
      )}
      <Sheet open={open} title={t('all.title')} onClose={() => setOpen(issue.busy)} footer={footer}>
        {issue.busy ? <Progress {...progress} /> : <Summary form={form} parties={parties} />}
      </Sheet>
    </>
  );
}

function Progress({ done, total }: { done: number; total: number }): ReactNode {
  const { t } = useTranslation('bills');
  const label = t('all.progress', { done, total });
  return (
    <>
      <Text>{label}</Text>
      <ProgressBar label={label} value={done / total} />
    </>
  );
}

function Summary({
  form,
  parties,
}: {
  form: TermsForm;
  parties: readonly UnbilledParty[];
}): ReactNode {
  const { t } = useTranslation('bills');
  const count = parties.reduce((sum, { unpriced }) => sum + unpriced, 0);
  return (
    <>
      <FactRow strong label={t('bill.brokerage')} value={formatRupees(totalUnbilled(parties))} />
      <TermsFields {...form} />
      {form.chargesGst && (
        <Text variant="caption" color="muted">
          {t('terms.ownStateAssumed')}
        </Text>
      )}
      {count > 0 && (
        <Banner
          tone="warning"
          title={t('unpriced.title', { count })}
          message={t('unpriced.message')}
        />
      )}
    </>
  );
}
