import { Platform, type TextStyle } from 'react-native';

const fontFamily = Platform.select({ web: 'Inter, system-ui, sans-serif', default: 'Inter' });
const regular = { fontFamily, fontWeight: '400' } as const;
const strong = { fontFamily, fontWeight: '600' } as const;

/** Line heights leave room for the vowel signs above and below Devanagari and Gujarati. */
export const typography = {
  display: { ...strong, fontSize: 28, lineHeight: 38, letterSpacing: -0.5 },
  title: { ...strong, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  heading: { ...strong, fontSize: 17, lineHeight: 24 },
  body: { ...regular, fontSize: 15, lineHeight: 22 },
  strong: { ...strong, fontSize: 15, lineHeight: 22 },
  caption: { ...regular, fontSize: 13, lineHeight: 19 },
  label: { ...strong, fontSize: 13, lineHeight: 19 },
  // Safari zooms the page into any field whose text is under 16.
  input: { ...regular, fontSize: 16, lineHeight: undefined },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.3, title: 1.7 };

/** The large variants scale less than body text, so that a long word fits a phone's width. */
export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? Infinity;
}
