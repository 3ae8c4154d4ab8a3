import type { LinkStore, PendingLink } from './pending-link';

export function createLinkStore(): LinkStore {
  let savedLink: PendingLink | null = null;
  return {
    save(link) {
      savedLink = link;
    },
    take() {
      const link = savedLink;
      savedLink = null;
      return link;
    },
  };
}
