import { languages, type Language } from '@dealbook/domain/text/language';
import { CODE_MINUTES } from '@dealbook/domain/wire/auth';
import type { CodeMessage } from './code-delivery';

interface Wording {
  headline: (code: string) => string;
  advice: string;
}

const wordings: Record<Language, Wording> = {
  en: {
    headline: (code) => `${code} is your Deal Book sign-in code`,
    advice: `Enter it in the app within ${CODE_MINUTES} minutes. Do not tell it to anyone. If you did not ask for it, ignore this e-mail.`,
  },
  hi: {
    headline: (code) => `${code} आपका Deal Book साइन-इन कोड है`,
    advice: `इसे ${CODE_MINUTES} मिनट के अंदर ऐप में डालें। यह कोड किसी को न बताएँ। अगर आपने कोड नहीं माँगा था, तो इस ई-मेल को अनदेखा करें।`,
  },
  gu: {
    headline: (code) => `${code} તમારો Deal Book સાઇન-ઇન કોડ છે`,
    advice: `તેને ${CODE_MINUTES} મિનિટની અંદર ઍપમાં દાખલ કરો. આ કોડ કોઈને કહેશો નહીં. જો તમે કોડ માગ્યો ન હોય, તો આ ઈ-મેલને અવગણો.`,
  },
};

export function codeEmail({ code, language = 'en' }: CodeMessage): {
  subject: string;
  text: string;
} {
  const asked = language.toLowerCase().replace(/[-_].*/, '');
  const { headline, advice } = wordings[languages.find((known) => known === asked) ?? 'en'];
  return { subject: headline(code), text: `${headline(code)}\n\n${advice}\n` };
}
