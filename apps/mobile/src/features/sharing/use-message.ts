import { composeMessage, type Message } from '@dealbook/book/sending/message';
import { newLinkToken } from '@dealbook/domain/sending/link-token';
import type { UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';
import type { Services } from '../../services/services';
import { useServices } from '../../services/services-context';
import { useBookQuery } from '../session/use-book-query';
import type { Addressing } from './open-share';

function steadyTokens(randomBytes: Services['randomBytes']): (dealId: string) => string {
  const tokens: Partial<Record<string, string>> = {};
  return (dealId) => (tokens[dealId] ??= newLinkToken(randomBytes));
}

/** Follows the book, so that a deal's number appears once it has one. Its links stay the same. */
export function useMessage(addressing: Addressing): UseQueryResult<Message | null> {
  const { serverUrl, randomBytes } = useServices();
  const [tokenFor] = useState(() => steadyTokens(randomBytes));
  return useBookQuery(
    ['message', useId(), addressing],
    (book) => composeMessage(book, { ...addressing, serverUrl, tokenFor }),
    { keepPrevious: true },
  );
}
