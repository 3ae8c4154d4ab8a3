import { Linking, Platform } from 'react-native';
import Share, { Social } from 'react-native-share';
import type {
  HandOff,
  WhatsApp,
  WhatsAppMessage,
  WhatsAppVariant,
} from '../../src/services/services';
import { whatsAppLink, whatsAppNumber } from '../whatsapp-link';

/** Either app answers this link. */
const SHARED_LINK = 'whatsapp://send';

const APPS = {
  whatsapp: {
    androidPackage: 'com.whatsapp',
    social: Social.Whatsapp,
    iosLink: 'whatsapp-consumer://send',
    other: 'business',
  },
  business: {
    androidPackage: 'com.whatsapp.w4b',
    social: Social.Whatsappbusiness,
    iosLink: 'whatsapp-smb://send',
    other: 'whatsapp',
  },
} as const;

async function openLink(link: string, message: WhatsAppMessage): Promise<HandOff> {
  await Linking.openURL(whatsAppLink(link, message));
  return 'handed_over';
}

async function isOnAndroid(variant: WhatsAppVariant): Promise<boolean> {
  const { isInstalled } = await Share.isPackageInstalled(APPS[variant].androidPackage);
  return isInstalled;
}

async function sendOnAndroid(variant: WhatsAppVariant, message: WhatsAppMessage): Promise<HandOff> {
  // For a missing app, shareSingle would open the Play Store and report success.
  if (!(await isOnAndroid(variant))) return 'not_installed';
  if (!(await isOnAndroid(APPS[variant].other))) return openLink(SHARED_LINK, message);

  const recipient = message.phone === null ? {} : { whatsAppNumber: whatsAppNumber(message.phone) };
  await Share.shareSingle({ social: APPS[variant].social, message: message.text, ...recipient });
  return message.phone === null ? 'handed_over' : 'handed_over_unsure';
}

/** By links alone: on iOS, shareSingle never settles for WhatsApp Business. */
async function sendOnIos(variant: WhatsAppVariant, message: WhatsAppMessage): Promise<HandOff> {
  const { iosLink } = APPS[variant];
  if (await Linking.canOpenURL(iosLink)) return openLink(iosLink, message);

  // Each app's own scheme is undocumented. Without Business, the shared link can only be WhatsApp.
  const sharedLinkIsOurs =
    variant === 'whatsapp' &&
    !(await Linking.canOpenURL(APPS.business.iosLink)) &&
    (await Linking.canOpenURL(SHARED_LINK));
  return sharedLinkIsOurs ? openLink(SHARED_LINK, message) : 'not_installed';
}

export const phoneWhatsApp: WhatsApp = {
  send: async (variant, message, beforeBackground) => {
    await beforeBackground?.();
    return Platform.OS === 'android'
      ? sendOnAndroid(variant, message)
      : sendOnIos(variant, message);
  },
  sendByLink: async (message) => {
    await openLink(SHARED_LINK, message);
  },
};
