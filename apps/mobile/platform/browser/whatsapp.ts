import type { WhatsApp, WhatsAppMessage } from '../../src/services/services';
import { whatsAppLink } from '../whatsapp-link';

function openChat(message: WhatsAppMessage): Promise<void> {
  // Not wa.me, whose redirect damages emoji. Not `noopener`, which hides a blocked pop-up.
  const chat = window.open(whatsAppLink('https://api.whatsapp.com/send', message), '_blank');
  if (!chat) return Promise.reject(new Error('The browser blocked the WhatsApp window'));
  chat.opener = null;
  return Promise.resolve();
}

/** A browser cannot choose between the two apps: WhatsApp's page opens whichever is set up. */
export const browserWhatsApp: WhatsApp = {
  send: async (_variant, message) => {
    await openChat(message);
    return 'handed_over';
  },
  sendByLink: openChat,
};
