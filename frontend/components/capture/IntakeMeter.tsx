import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Type } from '@/components/ui/Type';
import { useWorkspace } from '@/hooks/useWorkspace';

/** Fewer are done before anyone could read about it. */
const WORTH_SHOWING = 5;

/** How far the device has come with the photos that were picked. */
export function IntakeMeter({ className = '' }: { className?: string }) {
  const { t } = useTranslation();
  const { intake } = useWorkspace();
  const { toCopy, toReduce, total } = useSyncExternalStore(intake.subscribe, () => intake.progress);
  if (total < WORTH_SHOWING) return null;
  const done = Math.max(0, total - (toCopy || toReduce));
  const label = t(toCopy ? 'gallery.copying' : 'gallery.preparing', { done, total });
  return (
    <View className={`gap-1 ${className}`}>
      <Type variant="meta" tone="muted">
        {label}
      </Type>
      <ProgressBar label={label} fraction={done / total} />
    </View>
  );
}
