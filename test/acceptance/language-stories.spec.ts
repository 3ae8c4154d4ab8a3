import type { Page } from '@playwright/test';
import type { Backend } from './support/backend';
import { confirmWith, shownText } from './support/deal-list';
import { card } from './support/deliveries';
import { button, field, picker } from './support/entry';
import { expect, newEmail, test } from './support/fixtures';
import { openLink } from './support/sharing';

const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

async function fill(page: Page, fields: Record<string, string>, thenTap?: string) {
  for (const [label, text] of Object.entries(fields)) await field(page, label).fill(text);
  if (thenTap) await button(page, thenTap).click();
}

async function choose(page: Page, label: string, option: string) {
  await picker(page, label).click();
  await radio(page, option).click();
}

async function signUp(page: Page, backend: Backend, [email, send, code]: [string, string, string]) {
  const address = newEmail();
  await fill(page, { [email]: address }, send);
  await field(page, code).fill(await backend.emailedCode(address));
}

test('language: a cotton broker goes from sign-up to his bill in Gujarati', async ({
  openDevice,
  backend,
}) => {
  const { page, devPanel } = await openDevice({ locale: 'gu-IN' });
  await signUp(page, backend, ['ઈ-મેલ', 'કોડ મોકલો', '6 આંકડાનો કોડ']);
  await radio(page, /^દલાલ/).click();
  await fill(
    page,
    { 'પેઢીનું નામ': 'પટેલ કોટન બ્રોકર્સ', 'તમારું નામ': 'ભરત પટેલ', 'ફોન નંબર': '૯૮૨૫૦ ૧૨૩૪૫' },
    'ચોપડો શરૂ કરો',
  );

  await button(page, 'સોદો લખો').click();
  for (const [side, name] of [
    ['વેચનાર', 'ઉમિયા જિનિંગ'],
    ['ખરીદનાર', 'અંબિકા સ્પિનિંગ'],
  ] as const) {
    await picker(page, side).click();
    await button(page, 'નવી પાર્ટી').click();
    await fill(page, { નામ: name }, 'પાર્ટી સેવ કરો');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await fill(page, { માલ: 'રૂ', ક્વોલિટી: 'શંકર-6, 29 mm', જથ્થો: '૧૦૦' });
  await choose(page, 'જથ્થાનો એકમ', 'ગાંસડી');
  await choose(page, 'ભાવનો એકમ', 'પ્રતિ ખાંડી (355.62 કિલો)');
  await button(page, 'નોંધ કે દલાલી ઉમેરો').click();
  await choose(page, 'વેચનારની દલાલી, કયા હિસાબે', 'રકમના %');
  await fill(page, { 'ગાંસડી દીઠ ભરતી': '૧૭૦', ભાવ: '૫૪,૫૦૦', 'વેચનારની દલાલી': '૦.૫' }, 'સેવ કરો');
  await expect(shownText(page, 'સોદો #1')).toBeVisible();

  await button(page, 'અંબિકા સ્પિનિંગ ને મોકલો').click();
  await button(page, 'WhatsApp પર મોકલો').click();
  const { text } = await devPanel.lastMessage();
  expect(text).toContain('ભાવ: ₹54,500 પ્રતિ ખાંડી (355.62 કિલો)\nકુલ રકમ: ₹26,05,309.04');
  const mill = await openDevice({ javaScriptEnabled: false });
  await openLink(mill, String(/http\S+$/.exec(text)), '100 ગાંસડી');
  await button(mill.page, 'મંજૂર કરો').click();
  await expect(shownText(page, /^લિંકથી મંજૂર/)).toBeVisible();

  await button(page, 'ડિલિવરી લખો').click();
  await fill(page, { જથ્થો: '૧૦૦', 'ગાડી નંબર': 'GJ03 BW 4412' }, 'ડિલિવરી સેવ કરો');
  await expect(card(page, 'ડિલિવરી')).toContainText('100 ગાંસડીની પૂરી ડિલિવરી થઈ ગઈ');
  await button(page, 'ડિલિવરી પૂરી કરો').click();
  await confirmWith(page, 'ડિલિવરી પૂરી કરો');

  await button(page, 'પાછળ').click();
  await tab(page, 'રિપોર્ટ').click();
  await button(page, /^બિલ બનાવવાનાં/).click();
  await button(page, /^ઉમિયા જિનિંગ/).click();
  await button(page, '₹13,026.55નું બિલ બનાવો').click();
  await expect(page.getByRole('heading', { name: /^બિલ \d\d-\d\d\/0001$/ })).toBeVisible();
});

test('language: a dal mill sells through a broker in Hindi, and sees what it owes and must deliver', async ({
  openDevice,
  backend,
}) => {
  const { page, devPanel } = await openDevice({ locale: 'hi-IN' });
  await signUp(page, backend, ['ई-मेल', 'कोड भेजें', '6 अंकों का कोड']);
  await radio(page, /^विक्रेता-निर्माता/).click();
  await fill(
    page,
    { 'फ़र्म का नाम': 'श्री गणेश दाल मिल', 'आपका नाम': 'सुरेश अग्रवाल', 'फ़ोन नंबर': '९८७६५४३२१०' },
    'बही शुरू करें',
  );

  await button(page, 'सौदा लिखें').click();
  for (const [side, name] of [
    ['खरीदार', 'जैन किराना भंडार'],
    ['दलाल', 'रमेश शर्मा'],
  ] as const) {
    await picker(page, side).click();
    await button(page, 'नई पार्टी').click();
    await fill(page, { नाम: name }, 'पार्टी सेव करें');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await button(page, 'नोट या दलाली जोड़ें').click();
  await fill(
    page,
    { माल: 'चना दाल', मात्रा: '५००', 'भरती प्रति बोरी': '५०', भाव: '५८५०', दलाली: '१०' },
    'सेव करें',
  );
  await button(page, 'रमेश शर्मा को भेजें').click();
  await button(page, 'WhatsApp पर भेजें').click();
  expect((await devPanel.lastMessage()).text).toContain('विक्रेता: श्री गणेश दाल मिल');

  await button(page, 'डिलीवरी लिखें').click();
  await fill(page, { मात्रा: '३००', 'नेट वज़न': '१४९.४०' }, 'डिलीवरी सेव करें');
  await expect(card(page, 'डिलीवरी')).toContainText('500 बोरी में से 200 बाकी');
  await button(page, 'वापस').click();
  await button(page, 'डिलीवरी बाकी 1').click();
  await expect(button(page, /^चना दाल/)).toContainText('200 बोरी बाकी');

  await button(page, 'वापस').click();
  await tab(page, 'रिपोर्ट').click();
  await expect(button(page, /^बिक्री .*₹14,62,500/)).toBeVisible();
  await expect(card(page, 'दलाली देनी है')).toContainText(/रमेश शर्मा.*₹2,500/);
});
