import { z } from 'zod';
import { idSchema, instantSchema } from '../text/fields';

export const tradeRoles = ['broker', 'seller', 'buyer'] as const;

/** What someone is in a deal: a workspace's role, a contact's category, a deal's side. */
export type TradeRole = (typeof tradeRoles)[number];

export const memberRoles = ['owner', 'staff'] as const;

export type MemberRole = (typeof memberRoles)[number];

export const workspaceSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerUserId: idSchema,
  ownerRole: z.enum(tradeRoles),
  createdAt: instantSchema,
});

export type Workspace = z.infer<typeof workspaceSchema>;

export const membershipSchema = z.object({
  workspace: workspaceSchema,
  userId: idSchema,
  role: z.enum(memberRoles),
});

/** One person's place in one workspace. */
export type Membership = z.infer<typeof membershipSchema>;
