import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { sizes } from '@/constants/tokens';
import { ShotViewer } from './ShotViewer';
import { SplitTile } from './SplitTile';
import type { ImportTile } from './useImport';

const TILE_WIDTH = 116;
const FEWEST_COLUMNS = 3;
const PADDING = { paddingHorizontal: sizes.gutter, paddingBottom: sizes.gutter };
const STILL = { disabled: true };

interface SplitGridProps {
  tiles: ImportTile[];
  onCut?: (photoId: string) => void;
  header: ReactElement;
  onRemove: (photoId: string) => void;
}

/** Photos keep their place whatever is cut or joined, so that the next tap lands where it was aimed. */
export function SplitGrid({ tiles, onCut, header, onRemove }: SplitGridProps) {
  const [viewedId, setViewedId] = useState<string>();
  const width = Math.min(useWindowDimensions().width, sizes.page) - 2 * sizes.gutter;
  const columns = Math.max(FEWEST_COLUMNS, Math.floor(width / TILE_WIDTH));
  const viewed = tiles.find(({ id }) => id === viewedId);
  return (
    <View className="flex-1">
      <FlashList
        data={tiles}
        numColumns={columns}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <SplitTile {...item} onCut={index > 0 ? onCut : undefined} onView={setViewedId} />
        )}
        ListHeaderComponent={header}
        contentContainerStyle={PADDING}
        maintainVisibleContentPosition={STILL}
      />
      {viewed && (
        <ShotViewer
          photoId={viewed.id}
          name={viewed.name}
          onRemove={onRemove}
          onClose={() => setViewedId(undefined)}
        />
      )}
    </View>
  );
}
