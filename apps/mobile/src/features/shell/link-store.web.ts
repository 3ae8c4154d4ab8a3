import type { LinkStore, PendingLink } from './pending-link';

const KEY = 'dealbook.pendingLink';

/** Uses `sessionStorage`, since signing in with Google or Apple unloads the page. */
export function createLinkStore(): LinkStore {
  return {
    save: (link) => sessionStorage.setItem(KEY, JSON.stringify(link)),
    take() {
      const json = sessionStorage.getItem(KEY);
      sessionStorage.removeItem(KEY);
      return json === null ? null : (JSON.parse(json) as PendingLink);
    },
  };
}
