import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { Button } from '@/components/ui/Button';
import { ConfirmOutlet } from '@/components/ui/ConfirmOutlet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';
import { ToastOutlet } from '@/components/ui/ToastOutlet';
import { palette } from '@/constants/tokens';
import { useAppState } from '@/hooks/useAppState';
import { host } from '@/platform/host';
import { KeyboardProvider } from '@/platform/keyboard';
import { appStore } from '@/store/appStore';
import { startSession, stopSession } from '@/store/session';
import { CrashScreen } from './CrashScreen';

void SplashScreen.preventAutoHideAsync();

function SessionGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const phase = useAppState(({ session }) => session.phase);
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });
  const ready = phase !== 'starting' && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void startSession();
    return () => void stopSession();
  }, []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return <Spinner />;
  if (phase === 'broken') return <CrashScreen retry={host.restart} />;
  if (phase !== 'otherTab') return children;
  return (
    <EmptyState icon={AppWindow} title={t('account.otherTab.title')} message={t('account.otherTab.message')}>
      <Button label={t('account.otherTab.action')} onPress={host.takeOver} />
    </EmptyState>
  );
}

/** The providers and outlets around every screen. `children` show once the session is known. */
export function AppFrame({ children }: { children: ReactNode }) {
  return (
    <Provider store={appStore}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <SessionGate>{children}</SessionGate>
          <ToastOutlet />
          <ConfirmOutlet />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
