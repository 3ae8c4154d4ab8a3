export const onboarding = {
  title: 'Set up your book',
  signOut: 'Sign out',
  role: 'Your role in a deal',
  roleRequired: 'Choose your role',
  roles: {
    broker: { label: 'Broker', hint: 'I bring the two sides together' },
    seller: { label: 'Seller-Manufacturer', hint: 'I sell, direct or through a broker' },
    buyer: { label: 'Buyer', hint: 'I buy, direct or through a broker' },
  },
  businessName: 'Business name',
  businessHint: 'Parties see it on your messages',
  yourName: 'Your name',
  phone: 'Phone number',
  create: 'Create workspace',
  join: {
    title: 'Join a workspace',
    offer: 'For staff with an invite code',
    lead: 'Ask the owner for an invite code. It works once, within 48 hours.',
    code: 'Invite code',
    submit: 'Join',
  },
} as const;
