import type { Progress } from '@dealbook/domain/sheets/progress';
import { useCallback, useState } from 'react';
import { useServices } from './services-context';

const LONGEST_HOLD_MS = 50;

interface Progressing {
  /** From 0 to 1. */
  done: number;
  /** Begins a piece of work, which ends at its next slice once `signal` is aborted. */
  begin: (signal?: AbortSignal) => Progress;
}

/** Lets the screen be drawn and touched between the slices of long work. */
export function useProgress(): Progressing {
  const { clock } = useServices();
  const [done, setDone] = useState(0);
  const begin = useCallback(
    (signal?: AbortSignal): Progress => {
      let drawnAt = clock.now();
      setDone(0);
      return async (fraction) => {
        if (signal?.aborted) throw new Error('The work was abandoned');
        if (Math.abs(clock.now() - drawnAt) < LONGEST_HOLD_MS) return;
        setDone(fraction);
        await new Promise<void>((resume) => clock.after(0, resume));
        drawnAt = clock.now();
      };
    },
    [clock],
  );
  return { done, begin };
}
