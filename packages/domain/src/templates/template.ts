import { z } from 'zod';
import type { SyncedRow, SyncedTable } from '../sync/synced-table';
import { requiredText } from '../text/fields';
import { memberRoles } from '../workspaces/workspace';

export const templateKinds = ['buyer', 'seller', 'broker', 'general'] as const;

export type TemplateKind = (typeof templateKinds)[number];

export const MAX_TEMPLATE_LENGTH = 2000;

export const templateFormSchema = z.object({ body: requiredText(MAX_TEMPLATE_LENGTH) });

const templateSchema = z.object({
  kind: z.enum(templateKinds),
  /** Null stands for the default, which follows the workspace's message language. */
  body: templateFormSchema.shape.body.nullable(),
});

export type Template = SyncedRow & z.infer<typeof templateSchema>;

/** A workspace is founded with one of each kind, so that two devices can never make twins. */
export const templatesTable: SyncedTable<Template> = {
  name: 'templates',
  kind: 'merged',
  schema: templateSchema,
  groups: { body: ['body'] },
  access: { read: memberRoles, update: memberRoles },
};
