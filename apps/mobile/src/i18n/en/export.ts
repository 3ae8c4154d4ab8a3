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
} as const;
