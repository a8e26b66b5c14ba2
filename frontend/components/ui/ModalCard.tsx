import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/constants/tokens';
import { useIsDesk } from '@/hooks/useIsDesk';
import { KeyboardSafeView } from '@/platform/keyboard';
import { IconButton } from './IconButton';
import { Type } from './Type';

export interface ModalCardProps {
  open: boolean;
  onClose: () => void;
  /** iOS only: the card has gone, so something else can be presented. */
  onGone?: () => void;
  title: string;
  message?: string;
  /** On a phone, rises from the bottom edge with a close button: for lists of choices. */
  fromBottom?: boolean;
  /** A row of buttons that stays in view; give each `className="flex-1"`. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** What `Dialog` and the confirmation both draw. `overlay` is presented from inside the modal. */
export function ModalCard(props: ModalCardProps & { overlay?: ReactNode }) {
  const { open, onClose, onGone, title, message, fromBottom, footer, overlay, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const docked = !useIsDesk() && fromBottom;
  const safeBottom = insets.bottom + sizes.gutter;
  return (
    <Modal
      visible={open}
      aria-label={title}
      transparent
      // On iOS a fade would hold up whatever is presented next.
      animationType={Platform.OS === 'android' ? 'fade' : 'none'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onGone}
    >
      <KeyboardSafeView behavior="padding" style={{ flex: 1 }}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          // A stray tap beside a form must not throw away what was typed.
          onPress={children && !fromBottom ? undefined : onClose}
          className="absolute inset-0 web:cursor-default bg-scrim"
        />
        <View
          pointerEvents="box-none"
          className={`flex-1 items-center ${docked ? 'justify-end' : 'justify-center px-gutter'}`}
          style={{ paddingTop: insets.top + sizes.control, paddingBottom: docked ? 0 : safeBottom }}
        >
          <View
            className={`w-full shrink gap-3 bg-page pt-gutter ${docked ? 'max-w-form rounded-t-sheet' : 'max-w-dialog rounded-hero'}`}
            style={{ paddingBottom: docked ? safeBottom : sizes.gutter }}
          >
            <View className="flex-row items-center px-gutter">
              <Type role="heading" aria-level={2} variant="heading" numberOfLines={4} className="flex-1">
                {title}
              </Type>
              {fromBottom && (
                <IconButton icon={X} label={t('common.close')} onPress={onClose} className="-my-2 -mr-2" />
              )}
            </View>
            {message || children ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                className="grow-0"
                contentContainerClassName="gap-4 px-gutter"
              >
                {message ? <Type tone="muted">{message}</Type> : null}
                {children}
              </ScrollView>
            ) : null}
            {footer && <View className="flex-row gap-3 px-gutter pt-2">{footer}</View>}
          </View>
        </View>
      </KeyboardSafeView>
      {overlay}
    </Modal>
  );
}
