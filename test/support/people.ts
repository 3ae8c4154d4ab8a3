import { randomBytes } from 'node:crypto';

export const PERSON = { displayName: 'Owner', phone: '+919800000001' };
export const STAFF = { displayName: 'Staff', phone: '+919800000002' };
export const WORKSPACE = { ...PERSON, name: 'Indore Pulses Brokers', ownerRole: 'broker' } as const;

/** An address that no other test has used, since tests share a server. */
export function newEmail(name = 'broker') {
  return `${name}-${randomBytes(6).toString('hex')}@example.com`;
}
