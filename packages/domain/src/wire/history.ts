import { z } from 'zod';
import { idSchema, instantSchema } from '../text/fields';
import { changeSchema } from './sync';

const { op, values } = changeSchema.shape;

const loggedChangeSchema = z.object({
  id: idSchema,
  tableName: z.string(),
  rowId: idSchema,
  op,
  userId: idSchema,
  at: instantSchema,
  before: values,
  after: values,
  lost: values,
});

export type LoggedChange = z.infer<typeof loggedChangeSchema>;

/** What was done to one row and to the rows that hang on it, in the order that the server took it. */
export const historyReplySchema = z.object({ changes: z.array(loggedChangeSchema) });
