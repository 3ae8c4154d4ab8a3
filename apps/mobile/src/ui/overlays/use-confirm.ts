import { useCallback } from 'react';
import { useOverlaySetters, type Question } from './overlay-context';

/** Asks in a dialog. Closing it in any other way than by confirming answers false. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const { setQuestion } = useOverlaySetters();
  return useCallback(
    (question) =>
      new Promise((answer) => {
        setQuestion((unanswered) => {
          unanswered?.answer(false);
          return { ...question, answer };
        });
      }),
    [setQuestion],
  );
}
