export const settings = {
  business: 'Your business',
  yours: 'You and your data',
} as const;
