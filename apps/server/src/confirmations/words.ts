import type { Language } from '@dealbook/domain/text/language';

const en = {
  title: 'Deal confirmation',
  summary: 'Open this link to check a deal and confirm it.',
  show: 'Show the deal',
  sentTo: 'Sent to',
  confirm: 'Confirm',
  dispute: 'Dispute',
  remark: 'What is wrong?',
  remarkProblem: 'Write what is wrong, in up to 500 characters.',
  sendDispute: 'Send dispute',
  confirmed: 'Someone holding this link confirmed these terms.',
  disputed: 'Someone holding this link disputed these terms.',
  notASignature:
    'The sender sees that someone holding this link answered, and when. It is not a signature.',
  void: 'This link is no longer valid. The deal was changed or cancelled after it was sent. Ask the sender for a new message.',
  unknown:
    'This deal has not reached us yet. Try again shortly. If it stays so, ask the sender for a new message.',
  busy: 'There have been too many tries. Wait a while, then try again.',
  failed: 'That did not work. Try again shortly.',
};

export type PageWords = typeof en;

export const pageWords: Record<Language, PageWords> = {
  en,
  hi: {
    title: 'सौदे की पुष्टि',
    summary: 'सौदा जाँचने और उसकी पुष्टि करने के लिए यह लिंक खोलें।',
    show: 'सौदा दिखाएँ',
    sentTo: 'पाने वाले:',
    confirm: 'पुष्टि करें',
    dispute: 'आपत्ति करें',
    remark: 'क्या गलत है?',
    remarkProblem: 'क्या गलत है, यह 500 अक्षरों तक में लिखें।',
    sendDispute: 'आपत्ति भेजें',
    confirmed: 'यह लिंक रखने वाले किसी व्यक्ति ने इन शर्तों की पुष्टि की है।',
    disputed: 'यह लिंक रखने वाले किसी व्यक्ति ने इन शर्तों पर आपत्ति की है।',
    notASignature:
      'भेजने वाले को दिखेगा कि यह लिंक रखने वाले किसी व्यक्ति ने जवाब दिया, और कब। यह हस्ताक्षर नहीं है।',
    void: 'यह लिंक अब मान्य नहीं है। भेजने के बाद सौदा बदला या रद्द किया गया है। भेजने वाले से नया संदेश माँगें।',
    unknown:
      'यह सौदा अभी हम तक नहीं पहुँचा है। थोड़ी देर में फिर कोशिश करें। फिर भी न खुले तो भेजने वाले से नया संदेश माँगें।',
    busy: 'बहुत बार कोशिश हो चुकी है। कुछ देर रुककर फिर कोशिश करें।',
    failed: 'यह नहीं हो सका। थोड़ी देर में फिर कोशिश करें।',
  },
  gu: {
    title: 'સોદાની મંજૂરી',
    summary: 'સોદો તપાસવા અને મંજૂર કરવા આ લિંક ખોલો.',
    show: 'સોદો બતાવો',
    sentTo: 'મેળવનાર:',
    confirm: 'મંજૂર કરો',
    dispute: 'વાંધો લો',
    remark: 'શું ખોટું છે?',
    remarkProblem: 'શું ખોટું છે તે 500 અક્ષર સુધીમાં લખો.',
    sendDispute: 'વાંધો મોકલો',
    confirmed: 'આ લિંક ધરાવનાર કોઈએ આ શરતો મંજૂર કરી છે.',
    disputed: 'આ લિંક ધરાવનાર કોઈએ આ શરતો સામે વાંધો લીધો છે.',
    notASignature: 'મોકલનારને દેખાશે કે આ લિંક ધરાવનાર કોઈએ જવાબ આપ્યો, અને ક્યારે. આ સહી નથી.',
    void: 'આ લિંક હવે માન્ય નથી. મોકલ્યા પછી સોદો બદલાયો છે અથવા રદ થયો છે. મોકલનાર પાસે નવો સંદેશ માગો.',
    unknown:
      'આ સોદો હજી અમારા સુધી પહોંચ્યો નથી. થોડી વારમાં ફરી પ્રયાસ કરો. તો પણ ન ખૂલે તો મોકલનાર પાસે નવો સંદેશ માગો.',
    busy: 'ઘણા પ્રયાસ થઈ ચૂક્યા છે. થોડી વાર પછી ફરી પ્રયાસ કરો.',
    failed: 'આ થઈ શક્યું નહીં. થોડી વારમાં ફરી પ્રયાસ કરો.',
  },
};
