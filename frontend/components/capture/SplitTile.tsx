import Link from 'lucide-react-native/icons/link';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';
import { corners } from '@/constants/tokens';
import { PhotoImage } from './PhotoImage';
import type { ImportTile } from './useImport';

const PICTURE = { height: 100, borderRadius: corners.badge + 2 };

interface SplitTileProps extends ImportTile {
  /** Left out where nothing can be cut or joined; a tap then shows the photo. */
  onCut?: (photoId: string) => void;
  onView: (photoId: string) => void;
}

/** Apart, since a cut renumbers every tile after it and this stays the same. */
const ViewButton = memo(function ViewButton({
  id,
  name,
  onView,
}: Pick<SplitTileProps, 'id' | 'name' | 'onView'>) {
  const { t } = useTranslation();
  return (
    <Tap
      aria-label={t('gallery.view', { name })}
      onPress={() => onView(id)}
      className="absolute right-1 top-0 items-center justify-center"
    >
      <View className="rounded-full bg-scrim p-1.5">
        <Glyph icon={Maximize} size={12} tone="page" strokeWidth={2} />
      </View>
    </Tap>
  );
});

/** One photo on the band of its lot, which is rounded off where the lot starts and ends. */
export const SplitTile = memo(function SplitTile({
  id,
  name,
  lotNumber,
  startsLot,
  endsLot,
  isOdd,
  duplicateOf,
  onCut,
  onView,
}: SplitTileProps) {
  const { t } = useTranslation();
  const duplicate =
    duplicateOf &&
    (duplicateOf === 'twice' ? t('gallery.twice') : t('gallery.inLot', { number: duplicateOf }));
  const place = t(startsLot ? 'gallery.startsLot' : 'gallery.continuesLot', { name, number: lotNumber });
  const ends = `${startsLot ? 'ml-1 rounded-l-photo pl-1' : 'pl-1'} ${endsLot ? 'mr-1 rounded-r-photo pr-1' : 'pr-1'}`;
  return (
    <View className="pb-2">
      <Tap
        aria-label={duplicate ? `${place}. ${duplicate}` : place}
        onPress={() => (onCut ?? onView)(id)}
        className={`pt-1 ${isOdd ? 'bg-gold' : 'bg-green'} ${ends}`}
      >
        <PhotoImage photoId={id} style={PICTURE} />
        {duplicate ? (
          <View className="absolute inset-x-2 top-[76px] flex-row">
            <Badge tint="warning" label={duplicate} />
          </View>
        ) : null}
        <View className="h-7 flex-row items-center px-1">
          {startsLot ? (
            <Type
              variant="strong"
              tone={isOdd ? 'green' : 'page'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t('gallery.lot', { number: lotNumber })}
            </Type>
          ) : (
            <Glyph icon={Link} size={14} tone={isOdd ? 'green' : 'page'} />
          )}
        </View>
      </Tap>
      <ViewButton id={id} name={name} onView={onView} />
    </View>
  );
});
