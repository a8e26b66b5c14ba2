import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { STACK_OPTIONS } from '@/constants/navigation';
import { WorkspaceContext } from '@/hooks/useWorkspace';
import { appStore } from '@/store/appStore';
import { currentWorkspace } from '@/store/session';

export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  const workspace = useSyncExternalStore(appStore.subscribe, currentWorkspace);
  if (!workspace) return null;
  return (
    <WorkspaceContext value={workspace}>
      <BottomSheetModalProvider>
        <Stack screenOptions={STACK_OPTIONS} />
      </BottomSheetModalProvider>
    </WorkspaceContext>
  );
}
