import type { CSSProperties } from 'react';
import { useFontScaleLimit } from './font-scale-limit';

/** A browser's font size setting applies only to lengths in rem. */
function toScaledLength(pixels: number, maxScale = Infinity): string {
  const rem = `${pixels / 16}rem`;
  return maxScale === Infinity ? rem : `min(${rem}, ${pixels * maxScale}px)`;
}

export function useMinTextWidth(width: number): CSSProperties {
  return { flexGrow: 1, flexShrink: 1, flexBasis: toScaledLength(width, useFontScaleLimit()) };
}

export function getTextSize(
  fontSize: number,
  lineHeight?: number,
  maxScale?: number,
): CSSProperties {
  return {
    fontSize: toScaledLength(fontSize, maxScale),
    lineHeight: lineHeight && toScaledLength(lineHeight, maxScale),
  };
}
