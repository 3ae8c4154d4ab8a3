import { html } from './html';

/** The device's own fonts: they shape Devanagari and Gujarati, and need no connection. */
export const PRINT_STYLE = html`<style>
  @page {
    size: A4;
    margin: 12mm 12mm 15mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
      color: #555;
    }
  }
  body {
    margin: 0;
    color: #16201c;
    font:
      9pt/1.45 -apple-system,
      Roboto,
      'Noto Sans',
      'Segoe UI',
      Arial,
      sans-serif;
    overflow-wrap: break-word;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  h1,
  h2,
  h3,
  p {
    margin: 0;
  }
  p {
    white-space: pre-line;
  }
  h1 {
    font-size: 16pt;
    line-height: 1.3;
  }
  h2 {
    font-size: 13pt;
    color: #0b6b4d;
    text-align: right;
    white-space: nowrap;
  }
  h3,
  small {
    font-size: 8pt;
    font-weight: normal;
    color: #555;
  }
  small {
    display: block;
  }
  p + h3 {
    margin-top: 2mm;
  }
  header,
  section {
    display: flex;
    justify-content: space-between;
    align-items: flex-start;
    gap: 8mm;
    margin-bottom: 4mm;
    break-inside: avoid;
  }
  header {
    padding-bottom: 3mm;
    border-bottom: 1.5pt solid #0b6b4d;
  }
  header > div,
  section > div {
    flex: 1;
    min-width: 0;
  }
  footer {
    break-inside: avoid;
  }
  table {
    border-collapse: collapse;
  }
  th,
  td {
    padding: 1mm 1.5mm;
    text-align: left;
    vertical-align: top;
  }
  tr {
    break-inside: avoid;
  }
  .lines {
    width: 100%;
    margin-bottom: 3mm;
    font-size: 8.5pt;
  }
  .lines th {
    background: #e9f1ed;
  }
  .lines td {
    border-bottom: 0.5pt solid #cfd6d2;
  }
  .text {
    overflow-wrap: anywhere;
  }
  .short,
  .figure {
    white-space: nowrap;
  }
  .figure {
    text-align: right;
    font-variant-numeric: tabular-nums;
  }
  .facts {
    min-width: 68mm;
    max-width: 110mm;
  }
  .facts th,
  .facts td {
    padding-top: 0.3mm;
    padding-bottom: 0.3mm;
  }
  .facts td {
    white-space: normal;
  }
  .facts th {
    white-space: nowrap;
    font-weight: normal;
    color: #555;
  }
  footer .facts tr:last-child > * {
    border-top: 1pt solid;
    color: inherit;
    font-size: 11pt;
    font-weight: bold;
  }
  .english::before {
    content: ' / ';
  }
  :is(h2, strong, .lines th) .english {
    display: block;
  }
  :is(h2, strong, .lines th) .english::before {
    content: none;
  }
  :is(strong, .lines th) .english {
    font-weight: normal;
  }
  .signature {
    text-align: right;
  }
  .signature small {
    margin-top: 16mm;
  }
  svg {
    width: 34mm;
    height: 34mm;
  }
</style>`;
