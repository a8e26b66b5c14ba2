import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Tap } from '@/components/ui/Tap';
import { corners } from '@/constants/tokens';
import { PhotoImage } from './PhotoImage';
import { ShotViewer } from './ShotViewer';

const THUMBNAIL = { width: 56, height: 56, borderRadius: corners.card };

export function BurstStrip({ shots, onRemove }: { shots: { id: string }[]; onRemove: (id: string) => void }) {
  const { t } = useTranslation();
  const strip = useRef<ScrollView>(null);
  const [viewedId, setViewedId] = useState<string>();
  if (shots.length === 0) return null;
  const nameOf = (id: string) =>
    t('camera.shot', { position: shots.findIndex((shot) => shot.id === id) + 1, count: shots.length });
  return (
    <View className="mt-2 max-w-full self-start overflow-hidden rounded-hero bg-scrim">
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
        contentContainerClassName="gap-1.5 p-1.5"
      >
        {shots.map(({ id }) => (
          <Tap key={id} aria-label={nameOf(id)} onPress={() => setViewedId(id)}>
            <PhotoImage photoId={id} style={THUMBNAIL} />
          </Tap>
        ))}
      </ScrollView>
      {viewedId && (
        <ShotViewer
          photoId={viewedId}
          name={nameOf(viewedId)}
          onRemove={onRemove}
          onClose={() => setViewedId(undefined)}
        />
      )}
    </View>
  );
}
