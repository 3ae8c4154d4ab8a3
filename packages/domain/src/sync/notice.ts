import { z } from 'zod';
import { idSchema } from '../text/fields';
import { memberRoles } from '../workspaces/workspace';
import type { SyncedRow, SyncedTable } from './synced-table';

const noticeSchema = z.object({
  deviceId: idSchema,
  kind: z.enum(['lost_conflict', 'renumbered']),
  tableName: z.string(),
  rowId: idSchema,
});

/**
 * The server's word to one device about one row. A device that pushed first cannot tell by itself
 * whether a later value beat its own or was an ordinary edit.
 */
export type Notice = SyncedRow & z.infer<typeof noticeSchema>;

export const noticesTable: SyncedTable<Notice> = {
  name: 'notices',
  kind: 'server_written',
  schema: noticeSchema,
  groups: {},
  access: { read: memberRoles },
};
