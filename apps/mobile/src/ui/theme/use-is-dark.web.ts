import { useSyncExternalStore } from 'react';

const DARK_QUERY = '(prefers-color-scheme: dark)';

// Chromium fires no change event on a MediaQueryList whose new `matches` a render has already read.
const queryForReads = matchMedia(DARK_QUERY);
const queryForEvents = matchMedia(DARK_QUERY);

function subscribeToColorScheme(onChange: () => void): () => void {
  queryForEvents.addEventListener('change', onChange);
  return () => queryForEvents.removeEventListener('change', onChange);
}

function getIsDark(): boolean {
  return queryForReads.matches;
}

export function useIsDark(): boolean {
  return useSyncExternalStore(subscribeToColorScheme, getIsDark);
}
