import type { Language } from '../text/language';

/** The fixed texts of bills and statements. */
export const LABELS = {
  taxInvoice: { en: 'Tax Invoice', hi: 'टैक्स इनवॉइस', gu: 'ટેક્સ ઇન્વૉઇસ' },
  brokerageBill: { en: 'Brokerage Bill', hi: 'दलाली बिल', gu: 'દલાલી બિલ' },
  accountStatement: { en: 'Statement of Account', hi: 'खाते का स्टेटमेंट', gu: 'ખાતાનો ઉતારો' },
  dealsStatement: { en: 'Statement of Deals', hi: 'सौदों का स्टेटमेंट', gu: 'સોદાનો ઉતારો' },
  cancelled: { en: 'CANCELLED', hi: 'रद्द', gu: 'રદ' },

  bill: { en: 'Bill', hi: 'बिल', gu: 'બિલ' },
  billedTo: { en: 'Billed to', hi: 'पार्टी', gu: 'પાર્ટી' },
  party: { en: 'Party', hi: 'पार्टी', gu: 'પાર્ટી' },
  taxId: { en: 'Tax ID', hi: 'टैक्स नंबर', gu: 'ટેક્સ નંબર' },
  billNumber: { en: 'Bill no.', hi: 'बिल नं.', gu: 'બિલ નં.' },
  date: { en: 'Date', hi: 'तारीख', gu: 'તારીખ' },
  period: { en: 'Period', hi: 'अवधि', gu: 'સમયગાળો' },
  service: { en: 'Service', hi: 'सेवा', gu: 'સેવા' },
  placeOfSupply: { en: 'Place of supply', hi: 'सप्लाई का राज्य', gu: 'સપ્લાયનું રાજ્ય' },
  reverseCharge: { en: 'Reverse charge', hi: 'रिवर्स चार्ज', gu: 'રિવર્સ ચાર્જ' },
  no: { en: 'No', hi: 'नहीं', gu: 'ના' },

  deal: { en: 'Deal', hi: 'सौदा', gu: 'સોદો' },
  particulars: { en: 'Particulars', hi: 'विवरण', gu: 'વિગત' },
  quantity: { en: 'Quantity', hi: 'मात्रा', gu: 'જથ્થો' },
  rateColumn: { en: 'Rate (₹)', hi: 'भाव (₹)', gu: 'ભાવ (₹)' },
  valueColumn: { en: 'Value (₹)', hi: 'रकम (₹)', gu: 'રકમ (₹)' },
  brokerageColumn: { en: 'Brokerage (₹)', hi: 'दलाली (₹)', gu: 'દલાલી (₹)' },
  debitColumn: { en: 'Debit (₹)', hi: 'नामे (₹)', gu: 'ઉધાર (₹)' },
  creditColumn: { en: 'Credit (₹)', hi: 'जमा (₹)', gu: 'જમા (₹)' },
  balanceColumn: { en: 'Balance (₹)', hi: 'बाकी (₹)', gu: 'બાકી (₹)' },

  debit: { en: 'Dr', hi: 'नामे', gu: 'ઉધાર' },
  credit: { en: 'Cr', hi: 'जमा', gu: 'જમા' },
  broughtForward: { en: 'Brought forward', hi: 'पिछली अवधि की बाकी', gu: 'આગળ લાવ્યા' },
  openingBalance: { en: 'Opening balance', hi: 'पिछला बकाया', gu: 'અગાઉની બાકી' },
  received: { en: 'Received', hi: 'मिली रकम', gu: 'મળેલી રકમ' },
  tdsDeducted: { en: 'TDS deducted', hi: 'TDS कटौती', gu: 'TDS કપાત' },
  discount: { en: 'Discount', hi: 'छूट', gu: 'કસર' },

  dealCount: { en: 'Deals', hi: 'सौदे', gu: 'સોદા' },
  brokerage: { en: 'Brokerage', hi: 'दलाली', gu: 'દલાલી' },
  total: { en: 'Total', hi: 'कुल', gu: 'કુલ' },
  totalValue: { en: 'Total value', hi: 'कुल रकम', gu: 'કુલ રકમ' },
  balanceDue: { en: 'Balance due', hi: 'कुल बकाया', gu: 'કુલ બાકી' },
  paidInAdvance: { en: 'Paid in advance', hi: 'एडवांस जमा', gu: 'એડવાન્સ જમા' },
  unknownAmounts: {
    en: 'An amount shown as — is not known, and is not in the totals.',
    hi: 'जहाँ — लिखा है, वह रकम पता नहीं है और जोड़ में शामिल नहीं है।',
    gu: 'જ્યાં — લખ્યું છે તે રકમની જાણ નથી, અને તે સરવાળામાં ગણી નથી.',
  },
  amountInWords: { en: 'Amount in words', hi: 'रकम शब्दों में', gu: 'રકમ શબ્દોમાં' },
  bankDetails: { en: 'Bank details', hi: 'बैंक की जानकारी', gu: 'બેંકની વિગત' },
  payByUpi: {
    en: 'Scan to pay by UPI',
    hi: 'UPI से भुगतान के लिए स्कैन करें',
    gu: 'UPIથી ચૂકવવા સ્કેન કરો',
  },
  signatory: { en: 'Authorised signatory', hi: 'अधिकृत हस्ताक्षर', gu: 'અધિકૃત સહી' },
} satisfies Record<string, Record<Language, string>>;

export type LabelKey = keyof typeof LABELS;

interface Phrases {
  period: (from: string, to: string) => string;
  soldTo: (buyer: string) => string;
  boughtFrom: (seller: string) => string;
  sellerToBuyer: (seller: string, buyer: string) => string;
  brokerageOnDeals: (dealCount: number) => string;
  signedFor: (firmName: string) => string;
}

/** The texts that take parameters. Each is a whole phrase, because word order differs. */
export const PHRASES: Record<Language, Phrases> = {
  en: {
    period: (from, to) => `${from} to ${to}`,
    soldTo: (buyer) => `Sold to ${buyer}`,
    boughtFrom: (seller) => `Bought from ${seller}`,
    sellerToBuyer: (seller, buyer) => `${seller} to ${buyer}`,
    brokerageOnDeals: (count) => `Brokerage on ${count} ${count === 1 ? 'deal' : 'deals'}`,
    signedFor: (firmName) => `For ${firmName}`,
  },
  hi: {
    period: (from, to) => `${from} से ${to}`,
    soldTo: (buyer) => `${buyer} को बेचा`,
    boughtFrom: (seller) => `${seller} से खरीदा`,
    sellerToBuyer: (seller, buyer) => `${seller} से ${buyer} को`,
    brokerageOnDeals: (count) => `${count} ${count === 1 ? 'सौदे' : 'सौदों'} की दलाली`,
    signedFor: (firmName) => `वास्ते ${firmName}`,
  },
  gu: {
    period: (from, to) => `${from} થી ${to}`,
    soldTo: (buyer) => `${buyer} ને વેચાણ`,
    boughtFrom: (seller) => `${seller} પાસેથી ખરીદી`,
    sellerToBuyer: (seller, buyer) => `${seller} પાસેથી ${buyer} ને`,
    brokerageOnDeals: (count) => `${count} સોદાની દલાલી`,
    signedFor: (firmName) => `${firmName} વતી`,
  },
};
