import { listToSend, type WaitingMessage } from '@dealbook/book/sending/to-send';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../ui/screen/go-back';
import { useSyncStatus } from '../session/book-context';
import { useBookQuery } from '../session/use-book-query';
import { SharePreview } from './share-preview';
import { useHandOff } from './use-hand-off';

export function SendAllScreen(): ReactNode {
  const { restore } = useSyncStatus();
  const { data, isError } = useBookQuery(['toSend'], listToSend);
  if (restore || isError) return <Redirect href="/to-send" />;
  return data && <Round waiting={data} />;
}

function Round({ waiting }: { waiting: WaitingMessage[] }): ReactNode {
  const { t } = useTranslation('sharing');
  const handOff = useHandOff();
  // Fixed at the start, so that a deal arriving meanwhile never swaps the message under the thumb.
  const [messages] = useState(waiting);
  const [number, setNumber] = useState(1);
  const message = messages[number - 1];
  if (!message) return <Redirect href="/to-send" />;

  function advance(): void {
    if (number < messages.length) setNumber(number + 1);
    else goBack('/to-send');
  }

  return (
    <SharePreview
      key={number}
      title={t('toSend.step', { number, total: messages.length })}
      back="/to-send"
      partyId={message.partyId}
      dealIds={message.deals.map(({ deal }) => deal.id)}
      handOff={handOff}
      onSent={advance}
      onSkip={advance}
    />
  );
}
