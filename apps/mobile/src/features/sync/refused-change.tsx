import { discardRefused, retryRefused } from '@dealbook/book/queue/refusals';
import type { ChangeWithSubject } from '@dealbook/book/queue/subjects';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { useAction } from '../../ui/form/use-action';
import { Row } from '../../ui/layout';
import { useConfirm } from '../../ui/overlays/use-confirm';
import { Text } from '../../ui/text';
import { useDealWords } from '../deals/use-deal-words';
import { useBook } from '../session/book-context';
import { RefusedValues } from './refused-values';

export function RefusedChange({
  change,
  refusal,
  deal,
  contactName,
}: ChangeWithSubject): ReactNode {
  const { t } = useTranslation('sync');
  const book = useBook();
  const dates = useDates();
  const words = useDealWords();
  const confirm = useConfirm();
  const retry = useAction(() => retryRefused(book, change.id));
  const discard = useAction(async () => {
    const question = { title: t('discard.title'), message: t('discard.message') };
    if (await confirm({ ...question, confirmLabel: t('discard.action'), danger: true })) {
      await discardRefused(book, change.id);
    }
  });
  if (!refusal) return null;

  const subject = t(`subject.${change.table}`, { defaultValue: t('subject.other') });
  const name = deal ? `${words.number(deal)} ${words.goods(deal)}` : contactName;
  return (
    <Card>
      <Row wrap justify="space-between">
        <Badge label={t(`refusal.${refusal}`)} tone="danger" />
        <Text variant="caption" color="muted">
          {dates.moment(change.at)}
        </Text>
      </Row>
      <Text variant="heading">
        {[t(`change.${change.op}`, { subject }), name].filter(Boolean).join(': ')}
      </Text>
      {deal && <RefusedValues change={change} deal={deal} />}
      <Text color="muted">{t(`reason.${refusal}`)}</Text>
      <Columns minWidth={100}>
        <Button variant="secondary" label={t('retry')} onPress={retry.run} busy={retry.busy} />
        <Button variant="danger" label={t('discard.action')} onPress={discard.run} />
      </Columns>
    </Card>
  );
}
