export const languages = ['en', 'hi', 'gu'] as const;

export type Language = (typeof languages)[number];

/** Each in its own script, so that its readers find it whatever the app is showing. */
export const languageNames: Record<Language, string> = { en: 'English', hi: 'हिन्दी', gu: 'ગુજરાતી' };
