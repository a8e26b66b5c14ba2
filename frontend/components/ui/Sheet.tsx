import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, palette, sizes } from '@/constants/tokens';
import { useIsDesk } from '@/hooks/useIsDesk';
import { Dialog } from './Dialog';
import { IconButton } from './IconButton';
import { Type } from './Type';

interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function Grabber() {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-outline" />;
}

function RisenSheet({ onClose, title, children }: Omit<SheetProps, 'open'>) {
  const { t } = useTranslation();
  const sheet = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  useEffect(() => {
    sheet.current?.present();
    if (Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      sheet.current?.dismiss();
      return true;
    }).remove;
  }, []);
  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={onClose}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + sizes.gutter}
      backdropComponent={Backdrop}
      handleComponent={Grabber}
      backgroundComponent={null}
      style={{
        marginHorizontal: Math.max(0, (width - sizes.form) / 2),
        backgroundColor: palette.page,
        borderTopLeftRadius: corners.sheet,
        borderTopRightRadius: corners.sheet,
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-3 px-gutter"
          style={{ paddingBottom: insets.bottom + sizes.gutter }}
        >
          <View className="flex-row items-center">
            <Type role="heading" aria-level={2} variant="heading" className="flex-1">
              {title}
            </Type>
            <IconButton
              icon={X}
              label={t('common.close')}
              onPress={() => sheet.current?.dismiss()}
              className="-mr-2"
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A sheet that can be dragged away, and a dialog on a desk. Text fields belong in a `Dialog`. */
export function Sheet({ open, ...sheet }: SheetProps) {
  if (useIsDesk()) return <Dialog open={open} fromBottom {...sheet} />;
  return open ? <RisenSheet {...sheet} /> : null;
}
