import type { Progress } from '@dealbook/domain/sheets/progress';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useId } from 'react';
import { useProgress } from '../../services/use-progress';

interface LongRead<Data> {
  /** The last key's result stays while the next is `busy`. */
  data: Data | undefined;
  error: Error | null;
  busy: boolean;
  done: number;
}

/** Work that is done once for each key, and is abandoned when the key changes or the screen goes. */
export function useLongRead<Data>(
  key: QueryKey,
  read: (progress: Progress) => Promise<Data>,
): LongRead<Data> {
  const { done, begin } = useProgress();
  const { data, error, isFetching } = useQuery({
    queryKey: ['import', useId(), ...key],
    queryFn: ({ signal }) => read(begin(signal)),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });
  return { data, error, busy: isFetching, done };
}
