import { formatDate } from '../dates/date-words';
import { formatRupees } from '../numbers/money';
import type { Language } from '../text/language';
import type { Profile } from '../workspaces/profile';
import type { Account } from './account';

interface Wording {
  greeting: (party: string) => string;
  due: (amount: string) => string;
  bill: string;
  opening: string;
  request: string;
}

const WORDING: Record<Language, Wording> = {
  en: {
    greeting: (party) => `Dear ${party},`,
    due: (amount) => `Brokerage of ${amount} is due:`,
    bill: 'Bill',
    opening: 'Earlier balance',
    request: 'Kindly arrange the payment. Thank you.',
  },
  hi: {
    greeting: (party) => `नमस्ते ${party},`,
    due: (amount) => `दलाली के ${amount} बाकी हैं:`,
    bill: 'बिल',
    opening: 'पिछला बकाया',
    request: 'कृपया भुगतान करवा दें। धन्यवाद।',
  },
  gu: {
    greeting: (party) => `નમસ્તે ${party},`,
    due: (amount) => `દલાલીના ${amount} બાકી છે:`,
    bill: 'બિલ',
    opening: 'અગાઉની બાકી',
    request: 'કૃપા કરીને ચુકવણી કરાવી આપશો. આભાર.',
  },
};

/** In the workspace's message language. */
export function reminderMessage(
  party: string,
  { dues, balance }: Account,
  profile: Pick<Profile, 'messageLanguage' | 'firmName' | 'upiId' | 'bankDetails'>,
): string {
  const { messageLanguage: language, firmName, upiId, bankDetails } = profile;
  const words = WORDING[language];
  const debts = dues.map((due) => {
    const name = due.kind === 'bill' ? `${words.bill} ${due.number}` : words.opening;
    return `${name} (${formatDate(due.date, language)}): ${formatRupees(due.duePaise)}`;
  });
  const paragraphs = [
    [words.greeting(party)],
    [words.due(formatRupees(balance)), ...debts],
    [upiId && `UPI: ${upiId}`, bankDetails],
    [words.request, firmName],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
