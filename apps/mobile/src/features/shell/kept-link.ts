/** Where a link waits while its user signs in. */
interface KeptLink {
  keep: (href: string) => void;
  /** Gives the link once. */
  take: () => string | null;
}

export function keptLink(): KeptLink {
  let kept: string | null = null;
  return {
    keep(href) {
      kept = href;
    },
    take() {
      const href = kept;
      kept = null;
      return href;
    },
  };
}
