import { encode } from 'uqr';
import { billNumber, type Bill } from '../bills/bill';
import { plainRupees } from '../numbers/money';
import { html, type Html } from './html';

/** An Indic letter encodes to 9 characters, so a long name makes the QR code too dense to scan. */
const MAX_ENCODED_NAME_LENGTH = 135;

function truncatePayeeName(name: string): string {
  const codePoints = Array.from(name);
  while (encodeURIComponent(codePoints.join('')).length > MAX_ENCODED_NAME_LENGTH) codePoints.pop();
  return codePoints.join('');
}

export function buildUpiLink(upiId: string, bill: Bill): string {
  const fields = {
    pa: upiId,
    pn: truncatePayeeName(bill.issuer.name),
    am: plainRupees(bill.totalPaise),
    cu: 'INR',
    tn: `Bill ${billNumber(bill)}`,
  };
  const query = Object.entries(fields).map(([key, text]) => `${key}=${encodeURIComponent(text)}`);
  // A query may hold a bare @, and UPI addresses are written with one.
  return `upi://pay?${query.join('&').replaceAll('%40', '@')}`;
}

export function qrCode(text: string): Html {
  const { size, data } = encode(text, { ecc: 'M', border: 4 });
  const path = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  return html`<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges">
    <path d="${path.join('')}" />
  </svg>`;
}
