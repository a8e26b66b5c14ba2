import { LIMITS } from '@art-inventory/core';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';
import { palette } from '@/constants/tokens';
import { useToastFloor } from '@/hooks/useToastFloor';

const DISCS = {
  plain: { ground: 'bg-track', tone: 'green' },
  gold: { ground: 'bg-gold', tone: 'green' },
  green: { ground: 'bg-green', tone: 'page' },
} as const;

interface DockActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  disc?: keyof typeof DISCS;
  disabled?: boolean;
  busy?: boolean;
}

function DockAction({ icon, label, onPress, disc = 'plain', disabled, busy }: DockActionProps) {
  const { ground, tone } = DISCS[disc];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      className="flex-1 items-center gap-1 pt-3"
    >
      <View className={`h-12 w-12 items-center justify-center rounded-full ${ground}`}>
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[tone]} />
        ) : (
          <Glyph icon={icon} size={22} tone={tone} />
        )}
      </View>
      <Type variant="metaStrong" maxFontSizeMultiplier={1.2} className="text-center">
        {label}
      </Type>
    </Tap>
  );
}

interface ShutterDockProps {
  shotCount: number;
  isFull: boolean;
  isReady: boolean;
  shooting: boolean;
  picking: boolean;
  onShoot: () => void;
  onGallery: () => void;
  /** Left out when the shots are for an existing lot. */
  onNextLot?: () => void;
  onDone: () => void;
}

/** Above the dock lie the burst and the last lot, which a toast must not cover. */
const STRIP_ROOM = 132;

export function ShutterDock({
  shotCount,
  isFull,
  isReady,
  shooting,
  picking,
  onShoot,
  onGallery,
  onNextLot,
  onDone,
}: ShutterDockProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastFloor(height && height + STRIP_ROOM);
  const hasShots = shotCount > 0 || shooting;
  const canShoot = isReady && !isFull;
  const instruction = isFull ? 'full' : shotCount > 0 ? 'more' : 'first';
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      className="items-center gap-2 rounded-t-sheet bg-page px-2 pt-4"
      style={{ paddingBottom: bottom + 12 }}
    >
      <Type aria-live="polite" variant="card" maxFontSizeMultiplier={1.3} className="text-center">
        {t(`camera.instructions.${instruction}`, { count: shotCount, cap: LIMITS.photosPerLot })}
      </Type>
      <View className="w-full max-w-dialog flex-row items-start gap-1">
        <View className="flex-1 flex-row">
          <DockAction
            icon={Images}
            label={t('gallery.open')}
            disabled={isFull}
            busy={picking}
            onPress={onGallery}
          />
        </View>
        <Pressable
          role="button"
          aria-label={t('camera.shutter')}
          disabled={!canShoot || shooting}
          onPress={onShoot}
          className={`h-[72px] w-[72px] rounded-full border-[5px] border-gold p-1 active:opacity-60 ${canShoot ? '' : 'opacity-40'}`}
        >
          <View className="flex-1 rounded-full bg-green" />
        </Pressable>
        <View className="flex-1 flex-row">
          {onNextLot && (
            <DockAction
              icon={ArrowRight}
              disc="gold"
              label={t('camera.nextLot')}
              disabled={!hasShots}
              onPress={onNextLot}
            />
          )}
          <DockAction
            icon={Check}
            disc={hasShots ? 'green' : 'plain'}
            label={t('common.done')}
            onPress={onDone}
          />
        </View>
      </View>
    </View>
  );
}
