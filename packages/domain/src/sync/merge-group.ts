import type { CheckedChange } from './check-change';
import type { KeptRow, Stamp } from './locked-book';
import type { Ruling } from './synced-table';

export interface GroupOutcome {
  group: string;
  result: 'applied' | 'unchanged' | 'lost';
  stamp: Stamp;
  /** The devices whose value lost without their user having seen the other. */
  losers: readonly string[];
}

interface Contest {
  group: string;
  stamp: Stamp;
  differs: boolean;
  ruling: Ruling;
}

export function stampOf({ stamps }: KeptRow, group: string): Stamp {
  return stamps[group] ?? stamps.created ?? { at: 0, savedAt: 0, devices: [] };
}

/** Whether the user made this change knowing the group's present value. */
export function hasSeen(change: CheckedChange, group: string, stamp: Stamp): boolean {
  return stamp.savedAt <= (change.bases[group] ?? 0) || stamp.devices.includes(change.deviceId);
}

export function mergeEditedGroup(
  { group, stamp, differs, ruling }: Contest,
  change: CheckedChange,
  savedAt: number,
): GroupOutcome {
  const at = Math.max(stamp.at, change.at);
  if (!differs) {
    // No conflict, but this device must be told too if the value loses one later.
    const devices = [...new Set([...stamp.devices, change.deviceId])];
    return { group, result: 'unchanged', stamp: { ...stamp, at, devices }, losers: [] };
  }
  const isUncontested = hasSeen(change, group, stamp) || ruling.wins?.includes(group);
  if (ruling.loses?.includes(group) || (!isUncontested && change.at < stamp.at)) {
    return { group, result: 'lost', stamp, losers: [change.deviceId] };
  }
  return {
    group,
    result: 'applied',
    stamp: { at, savedAt, devices: [change.deviceId] },
    losers: isUncontested ? [] : stamp.devices,
  };
}

/** Devices offer copies of different ages, in any order: the one that was saved last holds. */
export function mergeOfferedGroup(
  { group, stamp, differs, ruling }: Contest,
  change: CheckedChange,
  savedAt: number,
): GroupOutcome {
  if (!differs) {
    const confirmed = { ...stamp, savedAt: Math.max(stamp.savedAt, savedAt) };
    return { group, result: 'unchanged', stamp: confirmed, losers: [] };
  }
  if (
    ruling.loses?.includes(group) ||
    (savedAt <= stamp.savedAt && !ruling.wins?.includes(group))
  ) {
    return { group, result: 'lost', stamp, losers: [change.deviceId] };
  }
  const restored = { at: Math.max(stamp.at, change.at), savedAt, devices: [change.deviceId] };
  return { group, result: 'applied', stamp: restored, losers: [] };
}
