import { z } from 'zod';
import { brokerageRatesSchema } from '../brokerage/brokerage-rate';
import { phoneSchema } from '../contacts/phone';
import { groupEach, type SyncedRow, type SyncedTable } from '../sync/synced-table';
import { optionalText, requiredText } from '../text/fields';
import { languages } from '../text/language';
import { memberRoles } from './workspace';

export const profileSchema = z.object({
  firmName: requiredText(100),
  addressLine: optionalText(200),
  phone: phoneSchema.nullable(),
  taxId: optionalText(30),
  signature: optionalText(200),
  messageLanguage: z.enum(languages),
  /** The workspace's default rates. */
  brokerage: brokerageRatesSchema,
  gstRegistered: z.boolean(),
  bankDetails: optionalText(300),
  upiId: optionalText(100),
});

/** The business profile. A workspace has exactly one, under its own id. */
export type Profile = SyncedRow & z.infer<typeof profileSchema>;

export const profilesTable: SyncedTable<Profile> = {
  name: 'profiles',
  kind: 'merged',
  schema: profileSchema,
  groups: groupEach(profileSchema),
  access: { read: memberRoles, update: ['owner'] },
};
