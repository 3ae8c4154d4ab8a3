import type { MemberRole } from '../workspaces/workspace';

export const dealStatuses = ['open', 'confirmed', 'delivered', 'cancelled'] as const;

export type DealStatus = (typeof dealStatuses)[number];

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
