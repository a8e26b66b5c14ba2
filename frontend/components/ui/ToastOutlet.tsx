import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/constants/tokens';
import { useAppState } from '@/hooks/useAppState';
import { KeyboardSticky } from '@/platform/keyboard';
import { appStore } from '@/store/appStore';
import { noticeActions, type Toast } from '@/store/noticesSlice';
import { Glyph } from './Glyph';
import { Tap } from './Tap';
import { Type } from './Type';

const SHORT_MS = 4000;
const LONG_MS = 8000;

const COLUMN = { position: 'absolute', left: 16, right: 16, alignItems: 'center', gap: 8 } as const;

const dismiss = (id: string) => appStore.dispatch(noticeActions.toastDismissed(id));

function ToastCard({ id, message, tone, action }: Toast & { id: string }) {
  const lifetime = action || tone === 'error' ? LONG_MS : SHORT_MS;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dismiss(id), lifetime);
    return () => clearTimeout(timer);
  }, [id, message, lifetime]);
  return (
    <View
      pointerEvents={action ? 'auto' : 'none'}
      className="min-h-control w-full max-w-dialog flex-row items-center gap-3 rounded-photo border border-veil bg-green px-4"
      style={shadows.floating}
    >
      {tone === 'error' && <Glyph icon={CircleAlert} tone="gold" />}
      <Type role="alert" tone="page" className="flex-1 py-3">
        {message}
      </Type>
      {action && (
        <Tap
          onPress={() => {
            dismiss(id);
            action.onPress();
          }}
          className="max-w-[45%] items-center justify-center"
        >
          <Type variant="strong" tone="gold">
            {action.label}
          </Type>
        </Tap>
      )}
    </View>
  );
}

/** Shows the toasts of `showToast`, when `dialog` is the topmost one or there is none. */
export function ToastOutlet({ dialog }: { dialog?: string }) {
  const { toasts, floors, dialogs } = useAppState((state) => state.notices);
  const insets = useSafeAreaInsets();
  if (dialogs.at(-1) !== dialog) return null;
  const cards = toasts.map((toast) => <ToastCard key={toast.id} {...toast} />);
  if (dialog) {
    return (
      <View pointerEvents="box-none" style={[COLUMN, { top: insets.top + 8 }]}>
        {cards}
      </View>
    );
  }
  const bottom = Math.max(insets.bottom + 16, ...Object.values(floors));
  return (
    <KeyboardSticky pointerEvents="box-none" style={[COLUMN, { bottom }]}>
      {cards}
    </KeyboardSticky>
  );
}
