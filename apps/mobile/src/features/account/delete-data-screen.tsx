import type { ReactNode } from 'react';
import { useBook } from '../session/book-context';
import { DeleteWorkspace } from './delete-workspace';
import { LeaveWorkspace } from './leave-workspace';

export function DeleteDataScreen(): ReactNode {
  return useBook().membership.role === 'owner' ? <DeleteWorkspace /> : <LeaveWorkspace />;
}
