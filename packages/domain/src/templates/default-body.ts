import type { Language } from '../text/language';
import type { TemplateKind } from './template';
import { termLines } from './term-lines';

const HEADINGS: Record<TemplateKind, Record<Language, string>> = {
  buyer: { en: 'Purchase confirmation', hi: 'खरीद का सौदा', gu: 'ખરીદીનો સોદો' },
  seller: { en: 'Sale confirmation', hi: 'बिक्री का सौदा', gu: 'વેચાણનો સોદો' },
  broker: { en: 'Deal made through you', hi: 'आपके मार्फ़त सौदा', gu: 'આપના મારફત સોદો' },
  general: { en: 'Deal details', hi: 'सौदे का विवरण', gu: 'સોદાની વિગત' },
};

const ASK_TO_CONFIRM: Record<Language, string> = {
  en: 'Please check and confirm',
  hi: 'कृपया जाँचकर पुष्टि करें',
  gu: 'કૃપા કરી તપાસીને મંજૂર કરો',
};

/** Each value has a line of its own, since an empty one takes its line with it. */
export function defaultBody(kind: TemplateKind, language: Language): string {
  const terms = termLines(language).map(({ label, body }) => `${label}: ${body}`);
  const link = kind === 'general' ? [] : [`${ASK_TO_CONFIRM[language]}: {confirmLink}`];
  return [`*${HEADINGS[kind][language]}*`, terms.join('\n'), '{business}', ...link].join('\n\n');
}

/** Templates word a deal as agreed, so a cancelled one goes out under this line. */
export const CANCELLED_NOTICE: Record<Language, string> = {
  en: '*This deal is cancelled*',
  hi: '*यह सौदा रद्द है*',
  gu: '*આ સોદો રદ થયો છે*',
};
