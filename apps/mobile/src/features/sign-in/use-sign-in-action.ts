import { errorCode, type ErrorCode } from '@dealbook/domain/wire/errors';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '../../ui/form/use-action';

const OUT_OF_REACH: readonly (ErrorCode | undefined)[] = [
  'unreachable',
  'timeout',
  'unavailable',
  'server_fault',
];

export function isOutOfReach(error: unknown): boolean {
  return OUT_OF_REACH.includes(errorCode(error));
}

export function useSignInAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const { t } = useTranslation('signIn');
  return useAction(work, {
    inline: true,
    explain: (error) => (isOutOfReach(error) ? t('unreachable') : undefined),
  });
}
