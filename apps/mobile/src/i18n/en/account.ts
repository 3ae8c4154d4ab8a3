export const account = {
  title: 'Account',
  summary: 'Sync status, sign out, delete my data',
  role: { owner: 'Owner of {{firm}}', staff: 'Staff at {{firm}}' },
  syncStatus: 'Sync status',
  signOut: {
    label: 'Sign out',
    summary: 'Takes the book off this device',
    stay: 'Stay signed in',
    sent: {
      title: 'Sign out?',
      message: 'Your book is backed up, and comes back when you sign in again.',
      confirm: 'Sign out',
    },
    lost: {
      title: 'Your book is not backed up',
      message:
        'The server has lost some or all of this book. What is only on this device is gone for good if you go on.',
    },
    unsent: {
      title_one: '{{count}} change is not backed up',
      title_other: '{{count}} changes are not backed up',
      message:
        'What is only on this device is lost if you sign out now. To keep it, stay signed in until the book has synced.',
      confirm: 'Discard and sign out',
    },
  },
  deletion: {
    title: 'Delete my data',
    final: "This can't be undone",
    done: 'Your data has been deleted',
    owner: {
      summary: 'Erase this workspace and your account',
      effect:
        'Every deal, contact, message and bill of {{name}} is erased from the cloud, from your devices and from those of your staff. Your account is deleted too.',
      exportSummary: 'Your deals as a CSV file',
      keepCopy: 'First, keep a copy',
      confirm: 'Then confirm',
      name: 'Workspace name',
      nameHint: 'Type “{{name}}” to go on',
      submit: 'Delete workspace and account',
    },
    staff: {
      summary: 'Leave this workspace and erase your account',
      effect:
        'You leave {{name}}, and its book is erased from your devices. Your account, e-mail address and phone number are deleted.',
      kept: 'The deals you recorded stay with the business, under your name.',
      unsent: 'What is only on this device never reaches the owner if you leave now.',
      submit: 'Leave and delete my account',
    },
    account: {
      offer: 'Delete my account',
      title: 'Delete your account?',
      message: "This can't be undone. If you sign in again, you start as a new user.",
      confirm: 'Delete account',
    },
  },
} as const;
