export const session = {
  continue: 'Continue',
  signOut: 'Sign out',
  failed: {
    title: "Couldn't open your book",
    storage: "This device's storage couldn't be used. Free some space, then try again.",
  },
  member_removed: {
    title: 'Access removed',
    message:
      'You are no longer on the staff of {{name}}. The deals you recorded stay with the business.',
  },
  workspace_deleted: {
    title: 'Workspace deleted',
    message: '{{name}} was deleted by its owner, and its book has been erased from this device.',
  },
  whatNext: 'You can start a book of your own, or join another with an invite code.',
  unsent: {
    message_one: '{{count}} of your deals never reached the owner. Copy it to pass it on.',
    message_other: '{{count}} of your deals never reached the owner. Copy them to pass them on.',
    copy: 'Copy unsent deals',
    copied: 'Copied. Paste it into a message to the owner.',
    askTitle: 'Discard your unsent deals?',
    askMessage: 'This is the only copy of them.',
    discard: 'Discard',
  },
  facts: {
    date: 'Date',
    broker: 'Broker',
    seller: 'Seller',
    buyer: 'Buyer',
    item: 'Item',
    quality: 'Quality',
    quantity: 'Quantity',
    weight: 'Weight of each',
    rate: 'Rate',
    delivery: 'Delivery',
    payment: 'Payment',
    notes: 'Notes',
  },
} as const;
