import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';
import { readLot } from '@/database/queries/lots';
import { readSetting } from '@/database/settings';
import type { Tx } from '@/database/tx';
import { useAppState } from '@/hooks/useAppState';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { PhotoImage } from './PhotoImage';

const COVER = { width: 36, height: 36, borderRadius: 18 };

async function lastShotLot(tx: Tx, inventoryId: string) {
  const id = await readSetting(tx, `lastShotLot:${inventoryId}`);
  const detail = id ? await readLot(tx, id) : undefined;
  return detail?.lot.inventoryId === inventoryId ? detail : undefined;
}

/** The lot just made, with its title once the draft arrives. */
export const LastLotChip = memo(function LastLotChip({ inventoryId }: { inventoryId: string }) {
  const { t } = useTranslation();
  const online = useAppState((state) => state.sync.online);
  const last = useLiveQuery((tx) => lastShotLot(tx, inventoryId), [inventoryId]);
  if (!last) return null;
  const { lot, photos } = last;
  const title =
    lot.title ||
    t(lot.aiState === 'pending' && online ? 'camera.lastLot.drafting' : 'camera.lastLot.untitled');
  return (
    <Tap
      aria-label={t('camera.openLot', { number: lot.lotNumber, title })}
      onPress={() => router.push(`/lots/${lot.id}?from=camera`)}
      className="max-w-full flex-row items-center gap-2 self-start rounded-full bg-page pl-1 pr-2"
    >
      <PhotoImage photoId={photos.find(({ isCover }) => isCover)?.id} style={COVER} />
      <Type variant="strong" tone="green">
        {lot.lotNumber}
      </Type>
      {lot.aiFields.includes('title') && <Glyph icon={Sparkles} size={14} tone="gold-text" />}
      <Type tone={lot.title ? 'ink' : 'muted'} numberOfLines={1} className="shrink">
        {title}
      </Type>
      <Glyph icon={ChevronRight} size={16} tone="muted" />
    </Tap>
  );
});
