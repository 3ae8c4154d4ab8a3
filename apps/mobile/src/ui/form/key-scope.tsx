import type { KeyboardEvent, ReactNode } from 'react';
import { Platform } from 'react-native';
import { Stack, type LayoutProps } from '../layout';

interface KeyScopeProps extends LayoutProps {
  /** Returns whether it used the key, which then does nothing else. */
  onKey: (event: KeyboardEvent) => boolean;
}

/** In a browser, sees each key that is pressed inside it before the focused control does. */
export function KeyScope({ onKey, ...layout }: KeyScopeProps): ReactNode {
  function onKeyDownCapture(event: KeyboardEvent): void {
    if (event.nativeEvent.isComposing || !onKey(event)) return;
    event.preventDefault();
    event.stopPropagation();
  }
  const keys: object = Platform.OS === 'web' ? { onKeyDownCapture } : {};
  return <Stack {...layout} {...keys} />;
}

/** How far an arrow key moves through a list: zero for any other key. */
export function arrowStep({ key }: KeyboardEvent): number {
  return Number(key === 'ArrowDown') - Number(key === 'ArrowUp');
}

/** The letter or digit that a key types: empty for the space bar, a shortcut or any other key. */
export function typedLetter({ key, ctrlKey, metaKey, altKey }: KeyboardEvent): string {
  return /^\S$/u.test(key) && !ctrlKey && !metaKey && !altKey ? key : '';
}
