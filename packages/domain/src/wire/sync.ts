import { z } from 'zod';
import { idSchema, instantSchema } from '../text/fields';
import { columnSchema } from './column';

export const MAX_PUSH_CHANGES = 1000;
export const MAX_PUSH_BYTES = 4 * 1024 * 1024;
export const MAX_PAGE_ROWS = 5000;
export const HEARTBEAT_MS = 25_000;

const versionSchema = z.int().min(0);
const nameSchema = z.string().regex(/^[a-zA-Z]{1,40}$/);

const headSchema = z.object({
  version: versionSchema,
  token: z.string().regex(/^[\w-]{1,64}$/),
});

/** A point in a workspace's history. The token tells apart two histories that reuse a version. */
export type Head = z.infer<typeof headSchema>;

export const changeSchema = z.object({
  id: idSchema,
  table: nameSchema,
  rowId: idSchema,
  /** `offer` hands a saved row back to a server that was restored from an older backup. */
  op: z.enum(['create', 'update', 'delete', 'offer']),
  /** When the change was made, by the device's clock. */
  at: instantSchema,
  /** Every field of each group that the user changed. */
  values: z.record(z.string(), z.unknown()),
  /** For each group, the `savedAt` of the server's row, if the form showed that row's values. */
  bases: z.record(nameSchema, instantSchema),
});

export type Change = z.infer<typeof changeSchema>;

export const pushRequestSchema = z.object({
  deviceId: idSchema,
  now: instantSchema,
  head: headSchema.nullable(),
  /** With offers: the head that the server no longer knows, as proof that it was rewound. */
  lostHead: headSchema.nullable(),
  // Each change is validated on its own, so that a malformed one cannot hold up the rest.
  changes: z.array(z.looseObject({ id: idSchema })).max(MAX_PUSH_CHANGES),
});

export type PushRequest = z.infer<typeof pushRequestSchema>;

const refusalSchema = z.enum(['not_allowed', 'invalid', 'missing']);

export type Refusal = z.infer<typeof refusalSchema>;

const changeResultSchema = z.object({
  changeId: z.string(),
  verdict: z.enum(['applied', 'superseded', 'refused']),
  refusal: refusalSchema.nullable(),
  row: z.looseObject({ id: z.string(), version: versionSchema }).nullable(),
});

export type ChangeResult = z.infer<typeof changeResultSchema>;

export const pushReplySchema = z.object({ head: headSchema, results: z.array(changeResultSchema) });

export type PushReply = z.infer<typeof pushReplySchema>;

const columnsSchema = z.record(z.string(), columnSchema);

/** Rows as one list for each field, which compresses to about half the size of a list of rows. */
export type Columns = z.infer<typeof columnsSchema>;

const pageRequestSchema = z.object({
  head: headSchema.nullable(),
  limit: z.int().min(1).max(MAX_PAGE_ROWS),
});

const pageSchema = z.object({
  head: headSchema,
  tables: z.array(z.object({ name: z.string(), columns: columnsSchema })),
});

export type Page = z.infer<typeof pageSchema>;

export const pullRequestSchema = pageRequestSchema.extend({ cursor: versionSchema });

export type PullRequest = z.infer<typeof pullRequestSchema>;

export const pullReplySchema = pageSchema.extend({ cursor: versionSchema });

export type PullReply = z.infer<typeof pullReplySchema>;

const restorePlaceSchema = z.object({
  table: nameSchema,
  id: idSchema,
  date: z.iso
    .date()
    .regex(/^[1-9]/)
    .nullable(),
});

/** The last row that a restore has delivered. */
export type RestorePlace = z.infer<typeof restorePlaceSchema>;

export const restoreRequestSchema = pageRequestSchema.extend({
  after: restorePlaceSchema.nullable(),
});

export type RestoreRequest = z.infer<typeof restoreRequestSchema>;

export const restoreReplySchema = pageSchema.extend({
  /** How many rows the whole restore holds. Only the first page counts them. */
  total: z.int().nullable(),
  next: restorePlaceSchema.nullable(),
});

export type RestoreReply = z.infer<typeof restoreReplySchema>;

/** The first and only message that a device sends on the socket. */
export const socketHelloSchema = z.object({
  token: z.string().max(2000),
  workspaceId: idSchema,
  format: z.int(),
});

export const syncEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('change'), tables: z.array(z.string()), version: versionSchema }),
]);

export type SyncEvent = z.infer<typeof syncEventSchema>;
