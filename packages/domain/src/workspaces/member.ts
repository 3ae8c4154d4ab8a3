import { z } from 'zod';
import type { SyncedRow, SyncedTable } from '../sync/synced-table';
import { idSchema, instantSchema } from '../text/fields';
import { memberRoles } from './workspace';

const memberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  /** Null once the person has deleted their account. */
  phone: z.string().nullable(),
  role: z.enum(memberRoles),
  status: z.enum(['active', 'removed']),
  joinedAt: instantSchema,
});

export type Member = SyncedRow & z.infer<typeof memberSchema>;

export const membersTable: SyncedTable<Member> = {
  name: 'members',
  kind: 'server_written',
  schema: memberSchema,
  groups: {},
  access: { read: memberRoles },
};
