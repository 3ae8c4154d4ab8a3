import { errorCode } from '@dealbook/domain/wire/errors';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ZodError } from 'zod';

interface Problems {
  /** Words for the message key of a schema or a rule, such as `phone.invalid`. */
  ofKey: (key: string | undefined) => string;
  /** Words for anything that was thrown. */
  ofError: (error: unknown) => string;
}

export function problemWords(t: TFunction<'problems'>): Problems {
  function ofKey(key = 'invalid'): string {
    return t(key, { defaultValue: t('invalid'), nsSeparator: false });
  }
  function ofError(error: unknown): string {
    if (error instanceof ZodError) return ofKey(error.issues[0]?.message);
    const code = errorCode(error);
    return code ? t(`service.${code}`) : t('unexpected');
  }
  return { ofKey, ofError };
}

export function useProblems(): Problems {
  const { t } = useTranslation('problems');
  return useMemo(() => problemWords(t), [t]);
}
