export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  lastSynced: 'Last synced {{moment}}',
  line: {
    not_member: 'Your book is not being backed up',
    offline: 'Offline',
    pending_one: 'Offline – {{count}} change pending',
    pending_other: 'Offline – {{count}} changes pending',
    update_required: 'Update the app',
    storage: "Can't write to this device's storage",
    restoring: 'Restoring your book',
    refused_one: '{{count}} change was not accepted',
    refused_other: '{{count}} changes were not accepted',
    sending_one: 'Backing up {{count}} change',
    sending_other: 'Backing up {{count}} changes',
    level: 'Everything is backed up',
  },
  advice: {
    not_member:
      "The server went back to an older backup, from before you started or joined this book. Everything is safe on this device, and you can keep working. Don't sign out.",
    offline:
      'Keep working. Whatever you save stays on this device and is backed up once you are online.',
    pending: 'Your changes are safe on this device, and are backed up once you are online.',
    update_required:
      'This version is too old to sync. Your changes are safe on this device until you update.',
    storage: 'Free some space on this device. Syncing then goes on by itself.',
    restoring: 'The latest deals come first. You can record new ones meanwhile.',
    refused: 'Everything else is backed up. Retry or discard each change below.',
    sending: 'You can keep working meanwhile.',
    level: 'Sign in on any device to find the same book.',
  },
  recovery: {
    owner: {
      title: 'Put your book back',
      lead: 'This sends the whole book from this device to the server. Then invite your staff again, and their deals come back too.',
      submit: 'Put my book back',
    },
    staff: {
      title: 'Join again',
      lead: 'Ask the owner for a new invite code. Once you have joined, every deal on this device is backed up.',
    },
    otherWorkspace:
      'The server has this account in another workspace. Delete that one on another device, or have its owner remove you. Then try again.',
  },
  restore: {
    wait: 'This needs every deal, so it opens as soon as the whole book is on this device.',
    arriving: 'Your deals are on their way',
  },
  unsynced: 'Not backed up yet',
  unread: "Part of your book couldn't be read. Tap to read it again.",
  notice: {
    deal: 'Deal updated elsewhere',
    contact: 'Contact updated elsewhere',
    other: 'One of your changes was updated elsewhere',
    renumbered: 'Deal has a new number',
    more: '{{notice}} (+{{count}} more)',
    dismissAll: 'Dismiss all',
    why: {
      lost_conflict:
        'A change from another device took the place of yours. Yours is kept in the history.',
      renumbered:
        'Its old number was given to another deal. Send it again so that the parties have the new one.',
    },
  },
  refusal: { not_allowed: 'Not allowed', invalid: 'Not accepted', missing: 'Not found' },
  reason: {
    not_allowed: 'Only the owner can do this.',
    invalid: 'Something in it breaks the rules of the book, such as a date too far ahead.',
    missing: 'It needs a deal or a contact that is not in the book.',
  },
  change: {
    create: 'Add {{subject}}',
    offer: 'Back up {{subject}}',
    update: 'Change {{subject}}',
    delete: 'Delete {{subject}}',
  },
  subject: {
    deals: 'deal',
    contacts: 'contact',
    templates: 'message template',
    profiles: 'business profile',
    deliveries: 'delivery',
    sends: 'sent message',
    receipts: 'receipt',
    other: 'entry',
  },
  retry: 'Retry',
  discard: {
    action: 'Discard',
    title: 'Discard this change?',
    message: 'It is removed from this device, with any later change that depends on it.',
  },
} as const;
