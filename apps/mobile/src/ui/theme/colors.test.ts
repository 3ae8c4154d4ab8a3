import { describe, expect, it } from 'vitest';
import { darkColors, lightColors, tones } from './colors';

function luminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const part = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4);
  }, 0.05);
}

function contrast(one: string, other: string) {
  const ratio = luminance(one) / luminance(other);
  return Math.max(ratio, 1 / ratio);
}

const inks = ['text', 'muted', 'accent', 'info', 'warning', 'danger'] as const;
const fills = ['ground', 'surface', ...Object.values(tones).map(({ fill }) => fill)] as const;
const pairs = [
  ...inks.flatMap((ink) => fills.map((fill) => [ink, fill] as const)),
  ['onAccent', 'accent'],
  ['onCover', 'cover'],
  ['onInverse', 'inverse'],
  ['accentOnInverse', 'inverse'],
] as const;

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it('keeps every ink at a contrast of 4.5 on every fill', () => {
    expect(pairs.filter(([ink, fill]) => contrast(colors[ink], colors[fill]) < 4.5)).toEqual([]);
  });

  it('keeps the edge of a field at a contrast of 3', () => {
    expect(contrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
    expect(contrast(colors.outline, colors.ground)).toBeGreaterThanOrEqual(3);
  });
});
