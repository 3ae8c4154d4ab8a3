import type { Send } from '@dealbook/domain/sending/send';

export interface ConfirmationTables {
  sends: Send & { workspaceId: string };
}
