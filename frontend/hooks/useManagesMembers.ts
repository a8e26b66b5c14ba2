import { host } from '@/platform/host';
import { useAppState } from './useAppState';

/** Members are managed by admins, and only on the web. */
export function useManagesMembers(): boolean {
  return useAppState(({ session }) => host.isBrowser && session.user?.role === 'admin');
}
