/** Screen readers choose their voice by it, and browsers their typefaces. */
export function markPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
