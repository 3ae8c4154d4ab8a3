export const staff = {
  title: 'Staff Management',
  summary: 'Invite people to work in this book',
  ownerOnly: 'Only the owner can invite and remove staff.',
  list: 'Your staff',
  none: 'No staff yet. Anyone who joins with a code shows here.',
  joined: 'Joined {{date}}',
  status: { active: 'Active', removed: 'Removed' },
  invite: {
    title: 'Add someone to your book',
    lead: "Staff see every deal, and can record, edit and send them. They can't delete a deal or see your bills. A code lets one person in, within 48 hours.",
    generate: 'Generate invite code',
    another: 'Generate another code',
    code: 'Invite code',
    until: 'For one person. Valid for 48 hours, until {{moment}}.',
    copy: 'Copy code',
    copied: 'Code copied',
    message:
      'Join {{firm}} on Deal Book. Sign in, choose "Join a workspace" and enter this code:\n\n{{code}}\n\nIt works once, until {{moment}}.',
  },
  remove: {
    label: 'Remove',
    named: 'Remove {{name}}',
    title: 'Remove {{name}}?',
    message:
      'The book is erased from their phone when it next connects. The deals they have added to it stay with you.',
  },
} as const;
