import type { MemberRole } from '../workspaces/workspace';

export const dealStatuses = ['open', 'confirmed', 'delivered', 'cancelled'] as const;

export type DealStatus = (typeof dealStatuses)[number];

export const activeStatuses: readonly DealStatus[] = ['open', 'confirmed'];

/** Only an active deal has deliveries pending, messages to send or disputes to settle. */
export function isActive({ status, deleted }: { status: DealStatus; deleted: boolean }): boolean {
  return !deleted && activeStatuses.includes(status);
}

const FOLLOWING: Record<DealStatus, readonly DealStatus[]> = {
  open: ['confirmed', 'cancelled'],
  confirmed: ['delivered', 'cancelled'],
  delivered: [],
  cancelled: ['open'],
};

export function isStatusStep(from: DealStatus, to: DealStatus): boolean {
  return FOLLOWING[from].includes(to);
}

/** Reopening is the owner's. */
export function maySetStatus(role: MemberRole, status: DealStatus): boolean {
  return status !== 'open' || role === 'owner';
}

export function nextStatuses(role: MemberRole, from: DealStatus): DealStatus[] {
  return FOLLOWING[from].filter((status) => maySetStatus(role, status));
}
