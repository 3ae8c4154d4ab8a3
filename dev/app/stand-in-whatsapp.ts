import type { WhatsApp, WhatsAppMessage } from '@dealbook/mobile/src/services/services';
import type { StandInState } from './stand-in-state';

/** Shows each message in the dev panel, so that none goes to a sample party's number. */
export function standInWhatsApp(state: StandInState): WhatsApp {
  function handOver(app: string, { phone, text }: WhatsAppMessage): Promise<void> {
    if (state.read().handOffFails) return Promise.reject(new Error(`${app} did not open`));
    state.change({ lastMessage: { app, phone, text } });
    return Promise.resolve();
  }

  return {
    send: async (variant, message, beforeBackground) => {
      await beforeBackground?.();
      const { whatsAppMissing, businessMissing, handOffUnsure } = state.read();
      if (variant === 'business' ? businessMissing : whatsAppMissing) return 'not_installed';
      await handOver(variant === 'business' ? 'WhatsApp Business' : 'WhatsApp', message);
      return handOffUnsure && message.phone !== null ? 'handed_over_unsure' : 'handed_over';
    },
    sendByLink: (message) => handOver('WhatsApp link', message),
  };
}
