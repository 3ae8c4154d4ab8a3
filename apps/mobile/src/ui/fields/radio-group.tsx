import { useEffect, useRef, type KeyboardEvent, type ReactNode } from 'react';
import { Platform, type View } from 'react-native';
import { KeyScope } from '../form/key-scope';
import type { LayoutProps } from '../layout';

const STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

interface RadioGroupProps extends LayoutProps {
  label: string;
  /** Choosing closes the sheet, so the group takes the focus and arrow keys only move it. */
  fillsSheet?: boolean;
}

function radiosIn(group: unknown): HTMLElement[] {
  if (Platform.OS !== 'web' || !(group instanceof HTMLElement)) return [];
  return Array.from(group.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled=true])'));
}

/** Holds controls whose role is `radio`. In a browser the arrow keys go round them. */
export function RadioGroup({ label, fillsSheet, ...layout }: RadioGroupProps): ReactNode {
  const group = useRef<View>(null);

  useEffect(() => {
    if (!fillsSheet) return;
    // The sheet must first note where the focus was, to give it back when it closes.
    queueMicrotask(() => {
      const radios = radiosIn(group.current);
      (radios.find((radio) => radio.ariaChecked === 'true') ?? radios[0])?.focus();
    });
  }, [fillsSheet]);

  function move({ key, altKey, target }: KeyboardEvent): boolean {
    const step = STEPS[key];
    if (step === undefined || altKey) return false;
    const radios = radiosIn(group.current);
    const next = radios.at((radios.findIndex((radio) => radio === target) + step) % radios.length);
    next?.focus();
    if (!fillsSheet) next?.click();
    return true;
  }

  return <KeyScope {...layout} ref={group} role="radiogroup" aria-label={label} onKey={move} />;
}
