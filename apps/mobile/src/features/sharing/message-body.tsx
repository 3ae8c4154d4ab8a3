import type { Message } from '@dealbook/book/sending/message';
import { termsFingerprint } from '@dealbook/domain/sending/fingerprint';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { TextField } from '../../ui/fields/text-field';
import { MessageBubble } from './message-bubble';

interface MessageBodyProps {
  composed: Message;
  /** The user's own version, while they are editing. */
  draft: Message | null;
  error: string | undefined;
  onEdit: (draft: Message) => void;
}

function termsIn({ deals }: Message): string {
  return deals.map(({ deal }) => termsFingerprint(deal)).join();
}

export function MessageBody({ composed, draft, error, onEdit }: MessageBodyProps): ReactNode {
  const { t } = useTranslation('sharing');
  return (
    <>
      {draft && termsIn(draft) !== termsIn(composed) && (
        <Banner tone="warning" message={t('preview.outdated')} />
      )}
      {draft ? (
        <TextField
          label={t('preview.message')}
          hint={t('preview.editHint')}
          error={error}
          multiline
          autoFocus
          lines={composed.text.split('\n').length + 2}
          value={draft.text}
          onChangeText={(text) => onEdit({ ...draft, text })}
        />
      ) : (
        <MessageBubble label={t('preview.message')} text={composed.text || t('preview.blank')} />
      )}
    </>
  );
}
