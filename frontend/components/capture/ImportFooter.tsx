import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useToastFloor } from '@/hooks/useToastFloor';
import { IntakeMeter } from './IntakeMeter';

interface ImportFooterProps {
  lotCount: number;
  /** Why the lots cannot be made as they stand. */
  refusal?: string;
  creating: boolean;
  onCreate: () => void;
  onCancel: () => void;
}

export function ImportFooter({ lotCount, refusal, creating, onCreate, onCancel }: ImportFooterProps) {
  const { t } = useTranslation();
  const [height, setHeight] = useState(0);
  useToastFloor(height && height + 8);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      className="gap-3 border-t border-outline bg-page px-gutter pt-3"
      style={{ paddingBottom: useBottomClearance() }}
    >
      <IntakeMeter />
      {refusal && <Callout tint="danger" message={refusal} />}
      <View className="flex-row gap-3">
        <Button look="outline" label={t('common.cancel')} onPress={onCancel} />
        <Button
          label={t('gallery.create', { count: lotCount })}
          busy={creating}
          disabled={!!refusal}
          onPress={onCreate}
          className="flex-1"
        />
      </View>
    </View>
  );
}
