/** An address to open after sign-in. */
export interface PendingLink {
  href: string;
  /** If set, the link applies only to the local book with this `deviceId`. */
  deviceId?: string;
}

export interface LinkStore {
  save: (link: PendingLink) => void;
  /** Returns the saved link and removes it. */
  take: () => PendingLink | null;
}
