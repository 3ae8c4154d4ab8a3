import { z } from 'zod';
import { onlyOffered, type SyncedRow, type SyncedTable } from '../sync/synced-table';
import { idSchema, optionalText } from '../text/fields';
import { memberRoles } from '../workspaces/workspace';

export const MAX_REMARK_LENGTH = 500;

const responseSchema = z.object({
  dealId: idSchema,
  sendId: idSchema,
  /** `lapsed` is the server's own word that a send is void although its fingerprint matches. */
  answer: z.enum(['confirmed', 'disputed', 'lapsed']),
  remark: optionalText(MAX_REMARK_LENGTH),
});

/** What came of a send. `createdBy` is the sender, since whoever holds a link has no account. */
export type SendResponse = SyncedRow & z.infer<typeof responseSchema>;

/** By time first, because rows that are offered back to a restored server get new versions. */
export function inAnswerOrder(one: SendResponse, other: SendResponse): number {
  return one.updatedAt - other.updatedAt || one.version - other.version;
}

/** The server writes these. A device may push only one that the server has provably lost. */
export const responsesTable: SyncedTable<SendResponse> = {
  name: 'responses',
  kind: 'append_only',
  schema: responseSchema,
  groups: { response: Object.keys(responseSchema.shape) },
  access: { read: memberRoles, create: memberRoles },
  references: { dealId: 'deals' },
  parentField: 'dealId',
  rule: onlyOffered,
};
