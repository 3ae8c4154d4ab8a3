import type { ErrorCode } from '@dealbook/domain/wire/errors';

const service = {
  already_in_workspace: 'This account is already in a workspace',
  bad_request: "That wasn't accepted. Check what you entered.",
  bill_outdated: 'Your book changed just now, so no bill was issued. Check it and issue it again.',
  code_not_valid: 'That code is wrong or has expired',
  invite_not_valid: 'Invite not valid',
  member_removed: 'Access removed',
  not_allowed: 'Not allowed',
  not_found: "That couldn't be found",
  not_member: 'The server has lost your link to this book. Open Sync to put it back.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  rewound: 'Your book is catching up with the server. Try again shortly.',
  server_fault: 'The server ran into a problem. Try again shortly.',
  timeout: 'The connection is too slow. Try again.',
  too_large: 'That is too large to send',
  unauthenticated: 'Sign in again to go on',
  unavailable: 'The server is busy. Try again shortly.',
  unreachable: "Can't reach the server. Check your connection and try again.",
  update_required: 'Update the app',
  workspace_deleted: 'This workspace was deleted',
} as const satisfies Record<ErrorCode, string>;

/** Words for the server's error codes, and for the keys that schemas and rules carry as messages. */
export const problems = {
  service,
  unexpected: "That didn't work. Try again.",
  invalid: 'Check this entry',
  amount: {
    required: 'Enter the amount',
    decimals: 'Use at most 2 decimal places',
    tooLarge: 'This amount is too large',
  },
  brokerage: { decimals: 'Use at most 3 decimal places' },
  categories: { required: 'Choose at least one category' },
  cell: {
    date: 'This is not a date. Write the day, month and year, like 05/04/2026.',
    empty: 'This cell is empty. Fill it in.',
    error: 'Excel has an error or no result here. Mend the cell and save the file again.',
    extra:
      'This row has more cells than there are headings. Put quotes around any number or name that has a comma.',
    lostLetters:
      'The letters were lost when the file was saved. Save the original again as CSV UTF-8 or .xlsx.',
    namesakes:
      'Your book has more than one party of this name. Write the firm and its city, like Mehta Traders, Akola.',
    rateUnit:
      'This unit is not known. Use quintal, kg, tonne, bag, bale, tin, candy, or 10, 20 or 40 kg.',
    roundedPhone:
      'Excel has rounded this number, and its last digits are lost. Format the column as Text and type it again, beginning with +91.',
    status: 'This status is not known. Use Open, Confirmed, Delivered or Cancelled.',
    twoUnits: 'The unit column says something else. Make the two agree.',
    unit: 'This unit is not known. Use bags, bales, tins, trucks, kg, quintals or tonnes.',
  },
  code: { invalid: 'Enter the 6 digits from the e-mail' },
  date: {
    invalid: 'Choose a date',
    future: 'Choose today or an earlier day',
    tooFar: 'The date can be at most 30 days ahead',
  },
  email: { invalid: 'Enter an e-mail address, like name@example.com' },
  netWeight: { range: 'Enter more than 0, up to 10,00,000 tonnes' },
  gstin: {
    invalid: 'This GSTIN is mistyped. Check all 15 characters.',
    required: 'Enter your GSTIN, or turn off GST registered',
  },
  number: { unreadable: 'Enter a number, like 5850 or 25.5' },
  party: {
    required: 'Choose a party',
    repeated: "The same contact can't be two parties to a deal",
  },
  phone: { invalid: 'Enter a 10-digit number, or begin with + and the country code' },
  quantity: {
    required: 'Enter the quantity',
    range: 'Enter more than 0, up to 10,00,000',
    whole: 'Enter a whole number',
    decimals: 'Use at most 3 decimal places',
  },
  rate: {
    required: 'Enter the rate',
    positive: 'The rate must be greater than 0',
    decimals: 'Use at most 2 decimal places',
    tooLarge: 'This rate is too large',
  },
  text: {
    required: 'Fill this in',
    tooLong: 'This is too long',
    unreadable: "This has a character that can't be saved",
  },
  upi: { invalid: 'Enter a UPI ID, like name@bank' },
  value: { tooLarge: 'The total is too large. Check the quantity and the rate.' },
  weight: {
    range: 'Enter more than 0, up to 1,00,000 kg',
    decimals: 'Use at most 3 decimal places',
  },
} as const;
