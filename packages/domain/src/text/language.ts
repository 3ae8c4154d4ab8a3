export const languages = ['en', 'hi', 'gu'] as const;

export type Language = (typeof languages)[number];
