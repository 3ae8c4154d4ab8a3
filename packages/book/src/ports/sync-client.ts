import type { IssueBillsRequest } from '@dealbook/domain/wire/bills';
import type { LoggedChange } from '@dealbook/domain/wire/history';
import type {
  PullReply,
  PullRequest,
  PushReply,
  PushRequest,
  RestoreReply,
  RestoreRequest,
  SyncEvent,
} from '@dealbook/domain/wire/sync';
import type {
  Invite,
  InviteRedemption,
  NewWorkspace,
  WorkspaceRecovery,
} from '@dealbook/domain/wire/workspaces';
import type { Membership } from '@dealbook/domain/workspaces/workspace';

/** Whose book a call is about. */
export interface Scope {
  userId: string;
  workspaceId: string;
}

export interface SyncListener {
  onEvent: (event: SyncEvent) => void;
  /** Called once when the connection fails or ends, unless the caller closed it. */
  onClose: () => void;
}

/** Who belongs where. */
export interface WorkspaceClient {
  membership: (userId: string) => Promise<Membership | null>;
  createWorkspace: (userId: string, workspace: NewWorkspace) => Promise<Membership>;
  redeemInvite: (userId: string, redemption: InviteRedemption) => Promise<Membership>;
  createInvite: (scope: Scope) => Promise<Invite>;
  removeMember: (scope: Scope, memberId: string) => Promise<void>;
  /** Deletes the workspace and its owner's account. */
  deleteWorkspace: (scope: Scope) => Promise<void>;
  /** Deletes the account of someone who owns no workspace. Staff leave theirs by it. */
  deleteAccount: (userId: string) => Promise<void>;
  /** Replaces `userId` with `lostUserId`. Fails with `not_allowed` unless that id was its own. */
  recoverAccount: (userId: string, lostUserId: string) => Promise<void>;
  /** Recreates a workspace of `userId` that the server lost in a restore from backup. */
  recoverWorkspace: (userId: string, recovery: WorkspaceRecovery) => Promise<void>;
  /** Whether the workspace or this member's account was deleted. It needs no sign-in. */
  isErased: (scope: Scope) => Promise<boolean>;
}

/** The shared database, as a device sees it. Calls fail with a `ServiceError`. */
export interface SyncClient extends WorkspaceClient {
  push: (scope: Scope, request: PushRequest) => Promise<PushReply>;
  pull: (scope: Scope, request: PullRequest) => Promise<PullReply>;
  restore: (scope: Scope, request: RestoreRequest) => Promise<RestoreReply>;
  /** The changes to `rowIds` and their child rows, oldest first. */
  readHistory: (scope: Scope, rowIds: readonly string[]) => Promise<LoggedChange[]>;
  /** Returns each order's bill id, or null if it is outdated. The bills arrive with the next pull. */
  issueBills: (scope: Scope, request: IssueBillsRequest) => Promise<(string | null)[]>;
  cancelBill: (scope: Scope, billId: string) => Promise<void>;
  /** Opens one connection for change events, and returns the function that closes it. */
  listen: (scope: Scope, listener: SyncListener) => () => void;
}
