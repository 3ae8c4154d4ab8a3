import { z } from 'zod';
import { phoneSchema } from '../contacts/phone';
import { idSchema, instantSchema, requiredText } from '../text/fields';
import { languages } from '../text/language';
import { membershipSchema, tradeRoles, workspaceSchema } from '../workspaces/workspace';

export const INVITE_LIFETIME_MS = 48 * 3_600_000;

export const personSchema = z.object({ displayName: requiredText(60), phone: phoneSchema });

export type Person = z.infer<typeof personSchema>;

export const newWorkspaceSchema = personSchema.extend({
  name: requiredText(100),
  ownerRole: z.enum(tradeRoles),
  messageLanguage: z.enum(languages).optional(),
});

export type NewWorkspace = z.infer<typeof newWorkspaceSchema>;

export const membershipReplySchema = z.object({ membership: membershipSchema.nullable() });

export const tombstoneReplySchema = z.object({ deleted: z.boolean() });

export const inviteRedemptionSchema = personSchema.extend({
  code: requiredText(20),
  /** If set, an invite to any other workspace is not valid. */
  workspaceId: idSchema.optional(),
});

export type InviteRedemption = z.infer<typeof inviteRedemptionSchema>;

export const inviteSchema = z.object({ code: z.string(), expiresAt: instantSchema });

export type Invite = z.infer<typeof inviteSchema>;

export const accountRecoverySchema = z.object({ lostUserId: idSchema });

export const workspaceRecoverySchema = personSchema.extend({ workspace: workspaceSchema });

export type WorkspaceRecovery = z.infer<typeof workspaceRecoverySchema>;
