import type { CSSProperties } from 'react';

const USUAL_REM = 16;

export function useFontScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;
}

/** A browser's text size setting reaches only what is measured in rem. */
export function textSize(fontSize: number, lineHeight?: number, most?: number): CSSProperties {
  function scaled(size: number): string {
    const rem = `${size / USUAL_REM}rem`;
    return most ? `min(${rem}, ${size * most}px)` : rem;
  }
  return { fontSize: scaled(fontSize), lineHeight: lineHeight && scaled(lineHeight) };
}
