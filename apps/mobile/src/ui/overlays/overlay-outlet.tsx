import { useContext, useEffect, type ReactNode } from 'react';
import { ConfirmDialog } from './confirm-dialog';
import { OverlaysContext, useOverlaySetters } from './overlay-context';
import { ToastBar } from './toast-bar';

/**
 * Shows the toast and the question if it is the frontmost outlet. The app has one and so has each
 * sheet, because nothing outside a native modal can be drawn over it.
 */
export function OverlayOutlet({ id }: { id: string }): ReactNode {
  const { toast, question, outlets } = useContext(OverlaysContext);
  const { setOutlets } = useOverlaySetters();
  useEffect(() => {
    setOutlets((others) => [...others, id]);
    return () => setOutlets((all) => all.filter((outlet) => outlet !== id));
  }, [id, setOutlets]);

  if (outlets.at(-1) !== id) return null;
  return (
    <>
      {toast && <ToastBar toast={toast} />}
      {question && <ConfirmDialog {...question} />}
    </>
  );
}
