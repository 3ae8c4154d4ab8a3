export const deliveries = {
  title: 'Deliveries',
  add: 'Add delivery',
  edit: 'Edit delivery',
  delete: 'Delete delivery',
  gone: 'This delivery is no longer in the book',
  progress: {
    label: 'Delivered so far',
    pending: '{{pending}} of {{contract}} pending',
    complete: 'All {{contract}} delivered',
    closed: 'Closed at {{delivered}} of {{contract}}',
    excess: '{{excess}} over the contract',
    cancelled: '{{delivered}} of {{contract}} delivered',
  },
  bill: 'Bill {{billNo}}',
  weight: 'Weight delivered',
  value: 'Value delivered',
  finalValue: 'Final value',
  onCancelled: 'This deal is cancelled, but these deliveries were recorded on it.',
  otherUnit: 'This deal is now in {{unit}}. Edit each delivery that is not, so that it counts.',
  closing: {
    short: 'This closes the {{pending}} still pending.',
    counts: 'The deal will count for {{goods}}.',
  },
  fields: {
    quantity: 'Quantity',
    netWeight: 'Net weight',
    weightUnit: 'Weight unit',
    truckNo: 'Truck number',
    billNo: "Seller's bill number",
    date: 'Date',
  },
  allPending: 'All {{pending}}',
  warn: {
    excess: 'This makes {{excess}} more than contracted.',
    weight:
      'By the contract, {{quantity}} would weigh {{expected}}. Check the weight and its unit.',
    repeated: 'This truck and bill number are already recorded on this deal, on {{date}}.',
    repeatedElsewhere:
      'This truck and bill number are already recorded on another deal ({{deal}}), on {{date}}.',
  },
  askDelete: {
    title: 'Delete this delivery?',
    message: 'Its {{quantity}} will no longer count as delivered.',
  },
  toDeliver: {
    title: 'To deliver',
    chip: 'To deliver {{deals}}',
    manyDeals: '{{deals}} deals',
    views: { title: 'View', deals: 'Deals', items: 'By item', parties: 'By party' },
    groups: { item: 'Pending by item', seller: 'To come from sellers', buyer: 'To go to buyers' },
    empty: {
      title: 'Nothing to deliver',
      message: 'A deal stays here until its goods have arrived or you mark it delivered.',
    },
  },
} as const;
