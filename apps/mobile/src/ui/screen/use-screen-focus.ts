import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone the native stack moves the focus between screens, so no ref is needed. */
export function useScreenFocus(): RefObject<View | null> | null {
  return null;
}
