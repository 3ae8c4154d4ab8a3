export const exporting = {
  title: 'Export',
  writing: 'Writing the file',
  failed: "Couldn't write the file. Free some space on this device, then try again.",
  deals: {
    rows_one: '{{amount}} row',
    rows_other: '{{amount}} rows',
    csv: 'Export CSV',
    excel: 'Export Excel',
    hint: 'One row for each deal. The Excel file adds firms, cities, deliveries and brokerage.',
    none: 'There are no deals to export. Go back to record one or to change the filter.',
    uncounted: "Couldn't count these deals",
  },
  register: {
    title: 'Bills and receipts',
    hint: 'For your accountant: the bill register with CGST, SGST and IGST, and the receipts with TDS.',
    excel: 'Export bill register',
    none: 'There are no bills or receipts in this period.',
  },
  allData: {
    title: 'Download all my data',
    summary: 'The whole book in one Excel file',
    writing: 'Writing the file: {{percent}}%',
    noHistory: {
      title: "Couldn't fetch the history",
      message:
        "Each deal's history and the messages you sent are on the server, which can't be reached now. Try again when you're online, or download everything else.",
      confirm: 'Download the rest',
    },
  },
} as const;
