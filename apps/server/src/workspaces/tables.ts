import type { Member } from '@dealbook/domain/workspaces/member';
import type { Workspace } from '@dealbook/domain/workspaces/workspace';

export interface WorkspaceTables {
  workspaces: Workspace;
  deletedWorkspaces: { id: string };
  invites: {
    code: string;
    workspaceId: string;
    createdBy: string;
    expiresAt: number;
    usedBy: string | null;
    usedAt: number | null;
  };
  members: Member & { workspaceId: string };
}
