import { useOverlaySetters, type Toast } from './overlay-context';

/** A new toast takes the place of the one before. */
export function useToast(): (toast: Toast) => void {
  return useOverlaySetters().setToast;
}
