import { recordSend, type Message } from '@dealbook/book/sending/message';
import type { Channel, MessagingApp } from '@dealbook/domain/sending/send';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { HandOff, WhatsAppMessage } from '../../services/services';
import { useServices } from '../../services/services-context';
import { useAction, type Action } from '../../ui/form/use-action';
import { useToast } from '../../ui/overlays/use-toast';
import { useBook } from '../session/book-context';

export type HandOffAction = Action<[message: Message, channel: Channel, onSent: () => void]>;

interface AddressedText {
  text: string;
  recipient: { phone: string | null } | null;
}

export function otherApp(app: MessagingApp): MessagingApp {
  return app === 'whatsapp' ? 'business' : 'whatsapp';
}

function chatMessage({ text, recipient }: AddressedText): WhatsAppMessage {
  return { text, phone: recipient?.phone ?? null };
}

/** Offers the route that reaches a number which is not in the phonebook. */
function useSecondTry(): (message: AddressedText) => void {
  const { t } = useTranslation('sharing');
  const { whatsApp } = useServices();
  const toast = useToast();
  const byLink = useAction(whatsApp.sendByLink, { explain: () => t('handOff.failed') });
  return (message) => {
    const action = { label: t('handOff.byLink'), onPress: () => byLink.run(chatMessage(message)) };
    const offer = (): void => toast({ message: t('handOff.unsure'), actions: [action] });
    offer();
    // The toast's time runs out while the user is in WhatsApp, so it is shown again on their return.
    const returning = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      returning.remove();
      offer();
    });
  };
}

/** Hands any text over, and only then lets `record` note that it was sent. */
export function useTextHandOff<Sent extends AddressedText>(
  record?: (message: Sent, channel: Channel) => Promise<unknown>,
): Action<[message: Sent, channel: Channel, onSent?: () => void]> {
  const { t } = useTranslation('sharing');
  const { whatsApp, clipboard } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const offerSecondTry = useSecondTry();

  async function handOver(message: Sent, channel: Channel): Promise<HandOff> {
    if (channel !== 'clipboard') return whatsApp.send(channel, chatMessage(message));
    await clipboard.copy(message.text);
    return 'handed_over';
  }

  function offerOthers(missing: MessagingApp, retry: (channel: Channel) => void): void {
    const other = otherApp(missing);
    toast({
      message: t('handOff.missing', { app: t(`app.${missing}`) }),
      actions: [
        { label: t(`app.${other}`), onPress: () => retry(other) },
        { label: t('preview.copy'), onPress: () => retry('clipboard') },
      ],
    });
  }

  async function send(message: Sent, channel: Channel, onSent?: () => void): Promise<void> {
    const isCopy = channel === 'clipboard';
    const outcome = await handOver(message, channel).catch(() => null);
    if (outcome === null) {
      toast({ message: t(isCopy ? 'handOff.copyFailed' : 'handOff.failed'), tone: 'danger' });
      return;
    }
    if (outcome === 'not_installed' && !isCopy) {
      offerOthers(channel, (next) => void send(message, next, onSent));
      return;
    }
    try {
      await record?.(message, channel);
    } catch {
      toast({ message: t('handOff.notRecorded'), tone: 'danger' });
      return;
    }
    if (outcome === 'handed_over_unsure') offerSecondTry(message);
    else if (isCopy) toast({ message: t('handOff.copied') });
    else toast({ message: t('handOff.done', { app: t(`app.${channel}`) }) });
    // A toast outlives its screen, so its offer may have been taken from another.
    if (navigation.isFocused()) onSent?.();
  }

  return useAction(send);
}

/** Hands a deal's message over and records it as sent. */
export function useHandOff(): HandOffAction {
  const book = useBook();
  return useTextHandOff((message: Message, channel) => recordSend(book, message, channel));
}
