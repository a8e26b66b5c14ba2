import { createContext, use } from 'react';
import type { SignedInWorkspace } from '@/store/workspace';

export const WorkspaceContext = createContext<SignedInWorkspace | null>(null);

/** The signed-in user's records and the background work on them. */
export function useWorkspace(): SignedInWorkspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('useWorkspace is for signed-in screens.');
  return workspace;
}
