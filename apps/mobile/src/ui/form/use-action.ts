import { useContext, useLayoutEffect, useRef, useState } from 'react';
import { useProblems } from '../../i18n/use-problems';
import { OverlaysContext } from '../overlays/overlay-context';
import { useToast } from '../overlays/use-toast';

/** A local save ends between the two taps of a double tap, so success holds the lock this long. */
const DOUBLE_TAP_MS = 350;

interface ActionOptions {
  /** The screen shows `problem` itself, in place of a toast. */
  inline?: boolean;
  /** Words for failures that mean something special here; undefined leaves the usual ones. */
  explain?: (error: unknown) => string | undefined;
}

export interface Action<Args extends unknown[]> {
  /** Starts the work at once, inside the tap. Does nothing while `busy`. */
  run: (...args: Args) => void;
  busy: boolean;
  /** Why the last run failed, in the user's words. */
  problem: string | null;
}

/** Work that a tap starts: a double tap does it once, and a failure is shown with the form kept. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  { inline, explain }: ActionOptions = {},
): Action<Args> {
  const problems = useProblems();
  const toast = useToast();
  const locked = useRef(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  // A tap that follows the answer to a question is a new one, however soon it comes.
  const { question } = useContext(OverlaysContext);
  const asked = useRef(false);
  useLayoutEffect(() => {
    if (question) asked.current = true;
  }, [question]);

  function lock(on: boolean): void {
    locked.current = on;
    asked.current = false;
    setBusy(on);
  }

  async function attempt(args: Args): Promise<void> {
    if (locked.current) return;
    lock(true);
    setProblem(null);
    try {
      await work(...args);
      if (asked.current) lock(false);
      else setTimeout(() => lock(false), DOUBLE_TAP_MS);
    } catch (error) {
      const message = explain?.(error) ?? problems.ofError(error);
      setProblem(message);
      if (!inline) toast({ message, tone: 'danger' });
      lock(false);
    }
  }

  return { run: (...args) => void attempt(args), busy, problem };
}
