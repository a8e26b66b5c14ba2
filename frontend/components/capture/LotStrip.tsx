import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph } from '@/components/ui/Glyph';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';
import type { Flash } from '@/platform/CameraFeed.types';
import { goBack } from '@/utils/goBack';
import { EstimatePad } from './EstimatePad';
import { RoomChip } from './RoomChip';

const NEXT_FLASH = { off: 'auto', auto: 'on', on: 'off' } as const;

interface LotStripProps {
  inventoryId: string;
  inventoryName: string;
  lotNumber: number;
  isNewLot: boolean;
  /** Left out where the camera has no flash. */
  flash?: Flash;
  onFlash: (flash: Flash) => void;
}

/** The camera's top band, with the number large enough to copy onto a sticker. */
export const LotStrip = memo(function LotStrip({
  inventoryId,
  inventoryName,
  lotNumber,
  isNewLot,
  flash,
  onFlash,
}: LotStripProps) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="w-full max-w-form self-center pb-1"
      style={{ paddingTop: top + 4, paddingLeft: left + 4, paddingRight: right + 4 }}
    >
      <View className="flex-row items-center">
        <IconButton icon={ChevronLeft} size={26} label={t('common.back')} onPress={goBack} />
        <View className="flex-1 items-center">
          <Type variant="meta" tone="muted" numberOfLines={1}>
            {inventoryName}
          </Type>
          <Type role="heading" aria-live="polite" variant="hero" numberOfLines={1} adjustsFontSizeToFit>
            {t('camera.lot', { number: lotNumber })}
          </Type>
        </View>
        {flash ? (
          <Tap
            aria-label={t(`camera.flash.${flash}`)}
            onPress={() => onFlash(NEXT_FLASH[flash])}
            className={`flex-row items-center justify-center rounded-full ${flash === 'off' ? 'bg-transparent' : 'bg-gold'}`}
          >
            <Glyph icon={flash === 'off' ? ZapOff : Zap} size={22} />
            {flash === 'auto' && <Type variant="metaStrong">A</Type>}
          </Tap>
        ) : (
          <View className="w-target" />
        )}
      </View>
      {isNewLot && (
        <View className="flex-row justify-center gap-2 px-3">
          <RoomChip inventoryId={inventoryId} />
          <EstimatePad inventoryId={inventoryId} lotNumber={lotNumber} />
        </View>
      )}
    </View>
  );
});
