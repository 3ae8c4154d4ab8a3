import {
  commitHandOff,
  deletePendingHandOff,
  listPendingHandOffs,
  type PendingHandOff,
} from '@dealbook/book/sending/hand-offs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { useAction } from '../../ui/form/use-action';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/text';
import { useBook } from '../session/book-context';
import { useBookSnapshot } from '../session/use-book-snapshot';
import { MessageBubble } from './message-bubble';

/** At start-up, asks about each hand-off whose outcome the previous process did not record. */
export function InterruptedHandOffSheet(): ReactNode {
  const { t } = useTranslation('sharing');
  const book = useBook();
  // Read once, so that a hand-off in progress is never taken for an interrupted one.
  const { data: handOffs = [] } = useBookSnapshot(['pendingHandOffs'], listPendingHandOffs);
  const [index, setIndex] = useState(0);
  const resolve = useAction(async (handOff: PendingHandOff, wasSent: boolean) => {
    await (wasSent ? commitHandOff(book, handOff) : deletePendingHandOff(book, handOff));
    setIndex(index + 1);
  });

  const handOff = handOffs[index];
  if (!handOff) return null;
  const { text, toName } = handOff.message;
  return (
    <Sheet
      open
      title={t('interrupted.title')}
      onClose={() => setIndex(handOffs.length)}
      footer={
        <>
          <Button
            label={t('interrupted.sent')}
            busy={resolve.busy}
            onPress={() => resolve.run(handOff, true)}
          />
          <Button
            variant="text"
            label={t('interrupted.notSent')}
            onPress={() => resolve.run(handOff, false)}
          />
        </>
      }
    >
      <Text color="muted">{t('interrupted.lead')}</Text>
      {toName !== null && <Text variant="strong">{t('preview.to', { name: toName })}</Text>}
      <MessageBubble label={t('preview.message')} text={text} />
    </Sheet>
  );
}
