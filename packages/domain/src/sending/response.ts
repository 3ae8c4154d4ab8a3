import { z } from 'zod';
import type { SyncedRow, SyncedTable } from '../sync/synced-table';
import { idSchema } from '../text/fields';
import { memberRoles } from '../workspaces/workspace';

const responseSchema = z.object({
  dealId: idSchema,
  sendId: idSchema,
  /** `lapsed` is the server's own word that a send is void although its fingerprint matches. */
  answer: z.enum(['confirmed', 'disputed', 'lapsed']),
  remark: z.string().nullable(),
});

/** What came of a send. `createdBy` is the sender, since whoever holds a link has no account. */
export type SendResponse = SyncedRow & z.infer<typeof responseSchema>;

export const responsesTable: SyncedTable<SendResponse> = {
  name: 'responses',
  kind: 'server_written',
  schema: responseSchema,
  groups: {},
  access: { read: memberRoles },
  references: { dealId: 'deals' },
  parentField: 'dealId',
};
