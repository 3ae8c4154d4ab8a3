import { DAY, HOUR, MINUTE } from '../clock';
import type { RateLimit } from './rate-limiter';

// Thousands of phones share one carrier's IP address, so only the limits by e-mail are strict.
export const signInLimits = {
  startsByIp: { name: 'starts by IP', attempts: 1000, windowMs: HOUR },
  guessesByIp: { name: 'guesses by IP', attempts: 3000, windowMs: HOUR },
  codesByEmail: { name: 'codes by e-mail', attempts: 5, windowMs: 10 * MINUTE },
  dailyCodesByEmail: { name: 'daily codes by e-mail', attempts: 20, windowMs: DAY },
} satisfies Record<string, RateLimit>;
