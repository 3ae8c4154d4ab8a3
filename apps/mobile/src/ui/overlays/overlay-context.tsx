import {
  createContext,
  useContext,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import type { Offer } from '../button';

export interface Toast {
  message: string;
  tone?: 'neutral' | 'danger';
  /** At most two. */
  actions?: readonly Offer[];
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

interface Overlays {
  toast: Toast | null;
  question: OpenQuestion | null;
  /** The places where they could show, the frontmost last. */
  outlets: readonly string[];
}

interface OverlaySetters {
  setToast: Dispatch<SetStateAction<Toast | null>>;
  setQuestion: Dispatch<SetStateAction<OpenQuestion | null>>;
  setOutlets: Dispatch<SetStateAction<readonly string[]>>;
}

export const OverlaysContext = createContext<Overlays>({
  toast: null,
  question: null,
  outlets: [],
});
const SettersContext = createContext<OverlaySetters | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [question, setQuestion] = useState<OpenQuestion | null>(null);
  const [outlets, setOutlets] = useState<readonly string[]>([]);
  const setters = useMemo(() => ({ setToast, setQuestion, setOutlets }), []);
  return (
    <SettersContext value={setters}>
      <OverlaysContext value={{ toast, question, outlets }}>{children}</OverlaysContext>
    </SettersContext>
  );
}

export function useOverlaySetters(): OverlaySetters {
  const setters = useContext(SettersContext);
  if (!setters) throw new Error('Toasts and dialogs need <OverlayProvider> above them');
  return setters;
}
