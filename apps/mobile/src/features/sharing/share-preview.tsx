import type { Message } from '@dealbook/book/sending/message';
import { messageTextSchema, type Channel } from '@dealbook/domain/sending/send';
import type { Href } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblems } from '../../i18n/use-problems';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen/screen';
import { DealChooser } from './deal-chooser';
import { MessageBody } from './message-body';
import type { Addressing } from './open-share';
import { Recipient } from './recipient';
import { SendButtons } from './send-buttons';
import type { HandOffAction } from './use-hand-off';
import { useMessage } from './use-message';

interface SharePreviewProps extends Addressing {
  title: string;
  back: Href;
  /** From above, so that a double tap cannot reach the message that follows this one. */
  handOff: HandOffAction;
  onSent: () => void;
  onSkip?: () => void;
}

export function SharePreview({
  partyId,
  dealIds,
  handOff,
  onSent,
  onSkip,
  ...header
}: SharePreviewProps): ReactNode {
  const { t } = useTranslation(['sharing', 'common']);
  const problems = useProblems();
  const [chosen, setChosen] = useState(dealIds);
  const [draft, setDraft] = useState<Message | null>(null);
  const { data: composed, error: failure } = useMessage({ partyId, dealIds: chosen });
  const leave = useLeaveGuard(draft !== null && draft.text !== composed?.text);
  const message = composed && (draft ?? composed);
  const { data: text, error } = messageTextSchema.safeParse(message?.text);

  function send(channel: Channel): void {
    if (message && text) handOff.run({ ...message, text }, channel, () => leave(onSent));
  }

  return (
    <Screen
      {...header}
      actions={
        <>
          {composed && (
            <Button
              variant="text"
              label={t(draft ? 'preview.undoEdit' : 'common:edit')}
              onPress={() => setDraft(draft ? null : composed)}
            />
          )}
          {onSkip && !draft && <Button variant="text" label={t('toSend.skip')} onPress={onSkip} />}
        </>
      }
      footer={<SendButtons disabled={!text} busy={handOff.busy} onSend={send} />}
    >
      {failure && <Banner tone="danger" message={problems.ofError(failure)} />}
      {composed === null && (
        <EmptyState
          icon={MessageCircleOff}
          title={t('preview.nothing')}
          message={t('preview.nothingHint')}
        />
      )}
      {composed && (
        <>
          <Row>
            <Recipient contact={composed.recipient} />
            {partyId !== null && !draft && (
              <DealChooser partyId={partyId} given={dealIds} chosen={chosen} onChange={setChosen} />
            )}
          </Row>
          <MessageBody
            composed={composed}
            draft={draft}
            error={error && problems.ofError(error)}
            onEdit={setDraft}
          />
        </>
      )}
    </Screen>
  );
}
