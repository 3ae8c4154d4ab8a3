/** Only a browser has a page to mark. */
export const markPageLanguage: (language: string) => void = () => undefined;
