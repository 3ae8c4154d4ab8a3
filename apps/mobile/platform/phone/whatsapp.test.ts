import { describe, expect, it, jest } from '@jest/globals';
import { Linking, Platform } from 'react-native';
import { phone } from '../../test/fake-native-share';
import { phoneWhatsApp } from './whatsapp';

const WHATSAPP = { name: 'com.whatsapp', schemes: ['whatsapp', 'whatsapp-consumer'] };
const BUSINESS = { name: 'com.whatsapp.w4b', schemes: ['whatsapp', 'whatsapp-smb'] };
const message = { text: 'Chana & dal +5%', phone: '+919826011201' };
const QUERY = 'phone=919826011201&text=Chana%20%26%20dal%20%2B5%25';

function install(...apps: (typeof WHATSAPP)[]) {
  const answers = (url: string) => apps.some((app) => app.schemes.includes(url.split(':')[0]));
  phone.packages = apps.map((app) => app.name);
  phone.opened = [];
  jest.mocked(Linking.canOpenURL).mockImplementation(async (url) => answers(url));
  jest.mocked(Linking.openURL).mockImplementation(async (url) => {
    if (!answers(url)) throw new Error(`Unable to open URL: ${url}`);
    phone.opened.push(url);
  });
}

it.each([
  ['business', [WHATSAPP]],
  ['whatsapp', [BUSINESS]],
  ['whatsapp', []],
] as const)('opens nothing, not even the store, when %s is missing', async (variant, apps) => {
  install(...apps);
  expect(await phoneWhatsApp.send(variant, message)).toBe('not_installed');
  expect(phone.opened).toEqual([]);
});

it('reaches any number by the shared link, and fails if no app answers it', async () => {
  install(WHATSAPP, BUSINESS);
  await phoneWhatsApp.sendByLink(message);
  expect(phone.opened).toEqual([`whatsapp://send?${QUERY}`]);

  install();
  await expect(phoneWhatsApp.sendByLink(message)).rejects.toThrow('Unable to open');
});

it('keeps line breaks, Devanagari and emoji, and survives half an emoji', async () => {
  install(WHATSAPP);
  await phoneWhatsApp.sendByLink({ text: 'चना 🌾\n#1 \uD83C', phone: null });
  expect(decodeURIComponent(String(phone.opened[0]))).toBe(
    'whatsapp://send?text=चना 🌾\n#1 \uFFFD',
  );
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    it('uses the link when the chosen app is the only one', async () => {
      install(BUSINESS);
      expect(await phoneWhatsApp.send('business', message)).toBe('handed_over');
      expect(phone.opened).toEqual([`whatsapp://send?${QUERY}`]);
    });

    it('names the app when there are two, and admits that the number may be missed', async () => {
      install(WHATSAPP, BUSINESS);
      expect(await phoneWhatsApp.send('business', message)).toBe('handed_over_unsure');
      expect(phone.opened).toEqual([
        { social: 'whatsappbusiness', message: message.text, whatsAppNumber: '919826011201' },
      ]);
    });

    it('leaves the number out altogether when there is none', async () => {
      install(WHATSAPP, BUSINESS);
      expect(await phoneWhatsApp.send('whatsapp', { ...message, phone: null })).toBe('handed_over');
      expect(phone.opened).toStrictEqual([{ social: 'whatsapp', message: message.text }]);
    });
  });
} else {
  describe('on iOS', () => {
    it('opens each app by its own scheme', async () => {
      install(WHATSAPP, BUSINESS);
      expect(await phoneWhatsApp.send('business', message)).toBe('handed_over');
      expect(await phoneWhatsApp.send('whatsapp', message)).toBe('handed_over');
      expect(phone.opened).toEqual([
        `whatsapp-smb://send?${QUERY}`,
        `whatsapp-consumer://send?${QUERY}`,
      ]);
    });

    it('still opens a WhatsApp that answers only the documented scheme', async () => {
      install({ ...WHATSAPP, schemes: ['whatsapp'] });
      expect(await phoneWhatsApp.send('business', message)).toBe('not_installed');
      expect(await phoneWhatsApp.send('whatsapp', message)).toBe('handed_over');
      expect(phone.opened).toEqual([`whatsapp://send?${QUERY}`]);
    });
  });
}
