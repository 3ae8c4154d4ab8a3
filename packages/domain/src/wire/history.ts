import { z } from 'zod';
import { idSchema, instantSchema } from '../text/fields';
import { changeSchema } from './sync';

const { op, values } = changeSchema.shape;

const loggedChangeSchema = z.object({
  id: idSchema,
  tableName: z.string(),
  rowId: idSchema,
  /** The requested row that this change belongs to: `rowId` itself, or that row's parent. */
  subjectId: idSchema,
  op,
  userId: idSchema,
  at: instantSchema,
  before: values,
  after: values,
  lost: values,
});

export type LoggedChange = z.infer<typeof loggedChangeSchema>;

export const MAX_HISTORY_ROW_IDS = 1000;

export const historyRequestSchema = z.object({
  rowIds: z.array(idSchema).min(1).max(MAX_HISTORY_ROW_IDS),
});

/** The changes to the requested rows and their child rows, in commit order. */
export const historyReplySchema = z.object({ changes: z.array(loggedChangeSchema) });
