import { readDealHistory, type DealHistory } from '@dealbook/book/history/deal-history';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../services/services-context';
import { useBook, useSyncStatus } from '../session/book-context';

/** Asks the server, and again whenever the book has synced. */
export function useDealHistory(dealId: string): UseQueryResult<DealHistory | null> {
  const { syncClient } = useServices();
  const book = useBook();
  const { syncedAt } = useSyncStatus();
  const query = useQuery({
    queryKey: ['history', dealId],
    queryFn: () => readDealHistory(book, syncClient, dealId),
    gcTime: 0,
    retry: false,
  });
  const { refetch } = query;
  useEffect(() => {
    void refetch();
  }, [refetch, syncedAt]);
  return query;
}
