import { createContext, useContext, type ReactNode } from 'react';
import { useIsWide } from '../use-is-wide';

const MAX_BAR_FONT_SCALE = 1.5;

const FontScaleLimitContext = createContext(Infinity);

/** Returns the largest font scale that applies at this point of the tree, or Infinity. */
export function useFontScaleLimit(): number {
  return useContext(FontScaleLimitContext);
}

/** Limits the font scale of a bar that does not scroll, so that it cannot fill a phone's screen. */
export function BarFontScaleLimit({ children }: { children: ReactNode }): ReactNode {
  const limit = useIsWide() ? Infinity : MAX_BAR_FONT_SCALE;
  return <FontScaleLimitContext value={limit}>{children}</FontScaleLimitContext>;
}

/** Removes the limit for a dialog, which may be rendered by a button in a bar. */
export function NoFontScaleLimit({ children }: { children: ReactNode }): ReactNode {
  return <FontScaleLimitContext value={Infinity}>{children}</FontScaleLimitContext>;
}
