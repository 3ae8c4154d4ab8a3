import { lastUsedApp } from '@dealbook/book/sending/message';
import type { Channel } from '@dealbook/domain/sending/send';
import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { useBookQuery } from '../session/use-book-query';
import { otherApp } from './use-hand-off';

interface SendButtonsProps {
  disabled: boolean;
  busy: boolean;
  onSend: (channel: Channel) => void;
}

export function SendButtons({ onSend, ...state }: SendButtonsProps): ReactNode {
  const { t } = useTranslation('sharing');
  const { data: app } = useBookQuery(['lastUsedApp'], lastUsedApp);
  if (!app) return null;
  const other = otherApp(app);
  return (
    <>
      <Row wrap gap="none" justify="space-around">
        <Button
          {...state}
          variant="text"
          icon={MessageCircle}
          label={t(`app.${other}`)}
          onPress={() => onSend(other)}
        />
        <Button
          {...state}
          variant="text"
          icon={Copy}
          label={t('preview.copy')}
          onPress={() => onSend('clipboard')}
        />
      </Row>
      <Button
        {...state}
        icon={SendHorizontal}
        label={t('preview.sendOn', { app: t(`app.${app}`) })}
        onPress={() => onSend(app)}
      />
    </>
  );
}
