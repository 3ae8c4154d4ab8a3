import { z } from 'zod';
import { phoneSchema } from '../contacts/phone';
import { instantSchema, requiredText } from '../text/fields';
import { languages } from '../text/language';
import { membershipSchema, tradeRoles } from '../workspaces/workspace';

const personSchema = z.object({ displayName: requiredText(60), phone: phoneSchema });

export const newWorkspaceSchema = personSchema.extend({
  name: requiredText(100),
  ownerRole: z.enum(tradeRoles),
  messageLanguage: z.enum(languages).optional(),
});

export type NewWorkspace = z.infer<typeof newWorkspaceSchema>;

export const membershipReplySchema = z.object({ membership: membershipSchema.nullable() });

export const tombstoneReplySchema = z.object({ deleted: z.boolean() });

export const inviteRedemptionSchema = personSchema.extend({ code: requiredText(20) });

export type InviteRedemption = z.infer<typeof inviteRedemptionSchema>;

export const inviteSchema = z.object({ code: z.string(), expiresAt: instantSchema });

export type Invite = z.infer<typeof inviteSchema>;
