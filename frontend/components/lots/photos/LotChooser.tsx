import { LIMITS, type Lot } from '@art-inventory/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { PhotoImage } from '@/components/capture/PhotoImage';
import { Dialog } from '@/components/ui/Dialog';
import { SearchBox } from '@/components/ui/SearchBox';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';
import { liveLotIds, pageOfLots } from '@/database/queries/lots';
import type { Tx } from '@/database/tx';
import { useLiveQuery } from '@/hooks/useLiveQuery';

const SHOWN = 12;

/** A stray photo nearly always belongs to a lot close by, so those show until something is typed. */
async function candidates(tx: Tx, from: Lot, search: string) {
  const place = search ? 0 : (await liveLotIds(tx, from.inventoryId)).indexOf(from.id);
  const page = await pageOfLots(
    tx,
    from.inventoryId,
    { search },
    { offset: Math.max(0, place - 3), limit: SHOWN },
  );
  return page.filter(({ lot }) => lot.id !== from.id);
}

interface LotChooserProps {
  from: Lot;
  onChoose: (lot: Lot) => void;
  onClose: () => void;
}

export function LotChooser({ from, onChoose, onClose }: LotChooserProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), 150);
  const found = useLiveQuery((tx) => candidates(tx, from, search), [from.id, from.inventoryId, search]);

  return (
    <Dialog open fromBottom title={t('lotPhotos.move')} onClose={onClose}>
      <SearchBox label={t('lotPhotos.findLot')} value={typed} onChangeText={setTyped} />
      {found?.length === 0 && <Type tone="muted">{t('lotPhotos.noOtherLot')}</Type>}
      {found?.map(({ lot, coverId, photoCount }) => {
        const isFull = photoCount >= LIMITS.photosPerLot;
        return (
          <Tap
            key={lot.id}
            disabled={isFull}
            onPress={() => onChoose(lot)}
            className="flex-row items-center gap-3"
          >
            <PhotoImage
              photoId={coverId}
              size="thumbnail"
              style={{ width: 48, height: 48, borderRadius: 10 }}
            />
            <View className="flex-1">
              <Type variant="strong">{t('lots.title', { number: lot.lotNumber })}</Type>
              <Type tone="muted" numberOfLines={1}>
                {isFull
                  ? t('lotPhotos.full', { max: LIMITS.photosPerLot })
                  : lot.title || t('lotPhotos.untitled')}
              </Type>
            </View>
          </Tap>
        );
      })}
    </Dialog>
  );
}
