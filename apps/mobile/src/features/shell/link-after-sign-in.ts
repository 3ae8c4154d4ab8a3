import { router, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useSessionState } from '../session/session-context';
import { keptLink } from './kept-link';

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

/** A link that opened the app while signed out is followed once the book is open. */
export function LinkAfterSignIn(): null {
  const { name } = useSessionState();
  const opening = useRef(useBookAddress());
  const [link] = useState(keptLink);

  useEffect(() => {
    if (name === 'starting') return;
    if (name === 'signed_out' && opening.current !== '/') link.keep(opening.current);
    opening.current = '/';
    const href = name === 'open' && link.take();
    if (href) router.navigate(href);
  }, [name, link]);

  return null;
}
