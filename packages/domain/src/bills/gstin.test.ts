import { describe, expect, it } from 'vitest';
import { gstinState, parseGstin, typedTaxIdSchema } from './gstin';

const SOUND = '27AAPFU0939F1ZV';

describe('a GSTIN', () => {
  it('passes with the right check character and fails with another', () => {
    expect(parseGstin(SOUND)).toBe(SOUND);
    expect(parseGstin('27AAPFU0939F1ZO')).toBeNull();
  });

  it('fails with any one character mistyped', () => {
    for (let place = 0; place < SOUND.length; place++) {
      for (const typed of '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'.replace(SOUND.charAt(place), '')) {
        expect(parseGstin(SOUND.slice(0, place) + typed + SOUND.slice(place + 1))).toBeNull();
      }
    }
  });

  it('begins with its state', () => {
    expect(gstinState(SOUND)).toBe('27');
    expect(gstinState('AAPFU0939F')).toBeNull();
    expect(gstinState(null)).toBeNull();
  });
});

describe('a typed tax ID', () => {
  it.each(['27aapfu0939f1zv', ' 27 AAPFU 0939 F1ZV ', 'GSTIN: 27AAPFU0939F1ZV', '२७AAPFU0939F1ZV'])(
    'reads %j as the clean GSTIN',
    (typed) => expect(typedTaxIdSchema.parse(typed)).toBe(SOUND),
  );

  it.each(['27AAPFU0939F1ZO', '27AAPFU0939F1Z'])('refuses the mistyped GSTIN %j', (typed) => {
    expect(typedTaxIdSchema.safeParse(typed).error?.issues[0]?.message).toBe('gstin.invalid');
  });

  it('may be a PAN, or empty', () => {
    expect(typedTaxIdSchema.parse('AAPFU0939F')).toBe('AAPFU0939F');
    expect(typedTaxIdSchema.parse(' ')).toBeNull();
  });
});
