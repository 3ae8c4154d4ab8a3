import type { Language } from '../text/language';

/** The names of the states and union territories, keyed by the first two digits of a GSTIN. */
const STATE_NAMES = new Map<string, Record<Language, string>>([
  [
    '35',
    {
      en: 'Andaman and Nicobar Islands',
      hi: 'अंडमान और निकोबार द्वीपसमूह',
      gu: 'આંદામાન અને નિકોબાર ટાપુઓ',
    },
  ],
  ['37', { en: 'Andhra Pradesh', hi: 'आंध्र प्रदेश', gu: 'આંધ્ર પ્રદેશ' }],
  ['12', { en: 'Arunachal Pradesh', hi: 'अरुणाचल प्रदेश', gu: 'અરુણાચલ પ્રદેશ' }],
  ['18', { en: 'Assam', hi: 'असम', gu: 'આસામ' }],
  ['10', { en: 'Bihar', hi: 'बिहार', gu: 'બિહાર' }],
  ['04', { en: 'Chandigarh', hi: 'चंडीगढ़', gu: 'ચંડીગઢ' }],
  ['22', { en: 'Chhattisgarh', hi: 'छत्तीसगढ़', gu: 'છત્તીસગઢ' }],
  [
    '26',
    {
      en: 'Dadra and Nagar Haveli and Daman and Diu',
      hi: 'दादरा और नगर हवेली और दमन और दीव',
      gu: 'દાદરા અને નગર હવેલી અને દમણ અને દીવ',
    },
  ],
  ['07', { en: 'Delhi', hi: 'दिल्ली', gu: 'દિલ્હી' }],
  ['30', { en: 'Goa', hi: 'गोवा', gu: 'ગોવા' }],
  ['24', { en: 'Gujarat', hi: 'गुजरात', gu: 'ગુજરાત' }],
  ['06', { en: 'Haryana', hi: 'हरियाणा', gu: 'હરિયાણા' }],
  ['02', { en: 'Himachal Pradesh', hi: 'हिमाचल प्रदेश', gu: 'હિમાચલ પ્રદેશ' }],
  ['01', { en: 'Jammu and Kashmir', hi: 'जम्मू और कश्मीर', gu: 'જમ્મુ અને કાશ્મીર' }],
  ['20', { en: 'Jharkhand', hi: 'झारखंड', gu: 'ઝારખંડ' }],
  ['29', { en: 'Karnataka', hi: 'कर्नाटक', gu: 'કર્ણાટક' }],
  ['32', { en: 'Kerala', hi: 'केरल', gu: 'કેરળ' }],
  ['38', { en: 'Ladakh', hi: 'लद्दाख', gu: 'લદ્દાખ' }],
  ['31', { en: 'Lakshadweep', hi: 'लक्षद्वीप', gu: 'લક્ષદ્વીપ' }],
  ['23', { en: 'Madhya Pradesh', hi: 'मध्य प्रदेश', gu: 'મધ્ય પ્રદેશ' }],
  ['27', { en: 'Maharashtra', hi: 'महाराष्ट्र', gu: 'મહારાષ્ટ્ર' }],
  ['14', { en: 'Manipur', hi: 'मणिपुर', gu: 'મણિપુર' }],
  ['17', { en: 'Meghalaya', hi: 'मेघालय', gu: 'મેઘાલય' }],
  ['15', { en: 'Mizoram', hi: 'मिज़ोरम', gu: 'મિઝોરમ' }],
  ['13', { en: 'Nagaland', hi: 'नागालैंड', gu: 'નાગાલેન્ડ' }],
  ['21', { en: 'Odisha', hi: 'ओडिशा', gu: 'ઓડિશા' }],
  ['34', { en: 'Puducherry', hi: 'पुडुचेरी', gu: 'પુડુચેરી' }],
  ['03', { en: 'Punjab', hi: 'पंजाब', gu: 'પંજાબ' }],
  ['08', { en: 'Rajasthan', hi: 'राजस्थान', gu: 'રાજસ્થાન' }],
  ['11', { en: 'Sikkim', hi: 'सिक्किम', gu: 'સિક્કિમ' }],
  ['33', { en: 'Tamil Nadu', hi: 'तमिलनाडु', gu: 'તમિલનાડુ' }],
  ['36', { en: 'Telangana', hi: 'तेलंगाना', gu: 'તેલંગાણા' }],
  ['16', { en: 'Tripura', hi: 'त्रिपुरा', gu: 'ત્રિપુરા' }],
  ['09', { en: 'Uttar Pradesh', hi: 'उत्तर प्रदेश', gu: 'ઉત્તર પ્રદેશ' }],
  ['05', { en: 'Uttarakhand', hi: 'उत्तराखंड', gu: 'ઉત્તરાખંડ' }],
  ['19', { en: 'West Bengal', hi: 'पश्चिम बंगाल', gu: 'પશ્ચિમ બંગાળ' }],
  ['97', { en: 'Other Territory', hi: 'अन्य क्षेत्र', gu: 'અન્ય પ્રદેશ' }],
]);

export function isGstState(code: string): boolean {
  return STATE_NAMES.has(code);
}

export function getGstStateName(code: string, language: Language): string {
  return STATE_NAMES.get(code)?.[language] ?? '';
}

/** Returns every state, sorted by its name in `language`. */
export function listGstStates(language: Language): { code: string; name: string }[] {
  return Array.from(STATE_NAMES, ([code, names]) => ({ code, name: names[language] })).sort(
    (left, right) => left.name.localeCompare(right.name, language),
  );
}
