import {
  commitHandOff,
  createHandOff,
  deletePendingHandOff,
  savePendingHandOff,
} from '@dealbook/book/sending/hand-offs';
import type { Message } from '@dealbook/book/sending/message';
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

/** Records one hand-off in two phases, so that it survives a kill of the app in between. */
interface HandOffRecord {
  prepare: () => Promise<void>;
  commit: () => Promise<void>;
  abort: () => Promise<void>;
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

/** Hands any text over. The record from `createRecord` is committed only if that succeeds. */
export function useTextHandOff<Sent extends AddressedText>(
  createRecord?: (message: Sent, channel: Channel) => HandOffRecord,
): Action<[message: Sent, channel: Channel, onSent?: () => void]> {
  const { t } = useTranslation('sharing');
  const { whatsApp, clipboard } = useServices();
  const navigation = useNavigation();
  const toast = useToast();
  const offerSecondTry = useSecondTry();

  async function handOverMessage(
    message: Sent,
    channel: Channel,
    record?: HandOffRecord,
  ): Promise<HandOff> {
    if (channel !== 'clipboard')
      return whatsApp.send(channel, chatMessage(message), record?.prepare);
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

  async function sendMessage(message: Sent, channel: Channel, onSent?: () => void): Promise<void> {
    const isCopy = channel === 'clipboard';
    const record = createRecord?.(message, channel);
    const outcome = await handOverMessage(message, channel, record).catch(() => null);
    if (outcome === null || outcome === 'not_installed') await record?.abort();
    if (outcome === null) {
      toast({ message: t(isCopy ? 'handOff.copyFailed' : 'handOff.failed'), tone: 'danger' });
      return;
    }
    if (outcome === 'not_installed' && !isCopy) {
      offerOthers(channel, (next) => void sendMessage(message, next, onSent));
      return;
    }
    try {
      await record?.commit();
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

  return useAction(sendMessage);
}

/** Hands a deal's message over and records it as sent. */
export function useHandOff(): HandOffAction {
  const book = useBook();
  return useTextHandOff((message: Message, channel) => {
    const handOff = createHandOff(book, message, channel);
    return {
      // A storage failure does not block the message. `commit` then fails too, and reports it.
      prepare: () => savePendingHandOff(book, handOff).catch(() => undefined),
      commit: () => commitHandOff(book, handOff),
      // If the row cannot be deleted, the user is asked about it at the next start.
      abort: () => deletePendingHandOff(book, handOff).catch(() => undefined),
    };
  });
}
