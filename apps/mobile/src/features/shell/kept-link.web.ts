const KEY = 'dealbook.keptLink';

/** In the tab's storage, since signing in with Google or Apple leaves the page. */
export function keptLink(): { keep: (href: string) => void; take: () => string | null } {
  return {
    keep: (href) => sessionStorage.setItem(KEY, href),
    take() {
      const href = sessionStorage.getItem(KEY);
      sessionStorage.removeItem(KEY);
      return href;
    },
  };
}
