import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { emailSchema } from '@dealbook/domain/wire/auth';
import { ServiceError } from '@dealbook/domain/wire/errors';
import { expect, it } from 'vitest';
import { createI18n } from './create-i18n';
import { problemWords } from './use-problems';

const DOMAIN = path.join(import.meta.dirname, '../../../../packages/domain/src');
const problems = problemWords(createI18n(['en']).getFixedT('en', 'problems'));

it('has words for every message key in the domain', () => {
  const keys = readdirSync(DOMAIN, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts') && !file.endsWith('.test.ts'))
    .flatMap(
      (file) =>
        readFileSync(path.join(DOMAIN, file), 'utf8').match(/(?<=')[a-z]\w+\.[a-z]\w+(?=')/g) ?? [],
    );

  expect(keys).toContain('phone.invalid');
  expect(keys.filter((key) => problems.ofKey(key) === problems.ofKey(undefined))).toEqual([]);
});

it('explains a refusal by the server or by a schema', () => {
  expect(problems.ofError(new ServiceError('invite_not_valid'))).toBe('Invite not valid');
  expect(problems.ofError(emailSchema.safeParse('ramesh').error)).toMatch(/^Enter an e-mail/);
});

it("never shows a library's own message", () => {
  expect(problems.ofKey('Invalid input: expected string')).toBe('Check this entry');
  expect(problems.ofError(new Error('SQLITE_IOERR'))).toBe("That didn't work. Try again.");
});
