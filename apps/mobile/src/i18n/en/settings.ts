export const settings = {
  business: 'Your business',
  yours: 'You and your data',
  profile: 'Business Profile',
  staff: 'Staff Management',
  staffSummary: 'Invite people to work in this book',
  account: 'Account',
  accountSummary: 'Sync status, sign out, delete my data',
} as const;
