import '../global.css';
import { Stack } from 'expo-router';
import { AppFrame } from '@/components/shell/AppFrame';
import { STACK_OPTIONS } from '@/constants/navigation';
import { useAppState } from '@/hooks/useAppState';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

function GuardedStack() {
  const signedIn = useAppState(({ session }) => session.phase === 'signedIn');
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  return (
    <AppFrame>
      <GuardedStack />
    </AppFrame>
  );
}
