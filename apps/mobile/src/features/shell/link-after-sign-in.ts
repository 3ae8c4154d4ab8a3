import { router, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useSessionState } from '../session/session-context';
import { createLinkStore } from './link-store';
import type { PendingLink } from './pending-link';

/** The present address if it is in the book, and otherwise the book's first screen. */
function useBookAddress(): string {
  const segments: string[] = useSegments();
  const pathname = usePathname();
  const query = Object.entries(useGlobalSearchParams())
    .filter(([name]) => !segments.includes(`[${name}]`))
    .map((pair) => pair.map((part) => encodeURIComponent(String(part))).join('='))
    .join('&');
  if (!segments.includes('(book)')) return '/';
  return query ? `${pathname}?${query}` : pathname;
}

/**
 * After sign-in, opens the link that started the app, or the screen that was open when the token
 * was refused. A sign-out wipes the book with its `deviceId`, so that screen is not reopened.
 */
export function LinkAfterSignIn(): null {
  const state = useSessionState();
  const isSignedOut = state.name === 'signed_out';
  const deviceId = state.name === 'open' ? state.book.deviceId : undefined;
  const href = useBookAddress();
  const lastLink = useRef<PendingLink>({ href });
  const [store] = useState(createLinkStore);

  useEffect(() => {
    if (deviceId) lastLink.current = { href, deviceId };
  }, [href, deviceId]);

  useEffect(() => {
    if (isSignedOut && lastLink.current.href !== '/') store.save(lastLink.current);
  }, [isSignedOut, store]);

  useEffect(() => {
    if (!deviceId) return;
    const link = store.take();
    if (link && (!link.deviceId || link.deviceId === deviceId)) router.navigate(link.href);
  }, [deviceId, store]);

  return null;
}
