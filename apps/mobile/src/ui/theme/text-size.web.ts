import type { CSSProperties } from 'react';

/** A browser's text size setting reaches only what is measured in rem. */
function rem(size: number): string {
  return `${size / 16}rem`;
}

export function useTextRoom(width: number): CSSProperties {
  return { flexGrow: 1, flexShrink: 1, flexBasis: rem(width) };
}

export function textSize(fontSize: number, lineHeight?: number, most?: number): CSSProperties {
  const scaled = (size: number): string =>
    most ? `min(${rem(size)}, ${size * most}px)` : rem(size);
  return { fontSize: scaled(fontSize), lineHeight: lineHeight && scaled(lineHeight) };
}
