import Check from 'lucide-react-native/icons/check';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { IconButton } from '@/components/ui/IconButton';
import { Type } from '@/components/ui/Type';
import { setOnLots } from '@/database/actions/selection';
import { useUndoable } from '../useUndoable';

/** Stays under a lot whose sticker shows another number, until someone ticks it off. */
export function RelabelNotice({ lotId, from, to }: { lotId: string; from: number; to: number }) {
  const { t } = useTranslation();
  const undoable = useUndoable();
  const done = t('lotList.relabelled', { number: to });
  return (
    <View className="flex-row items-center gap-2 rounded-b-card bg-warning-tint pl-3">
      <Glyph icon={Tag} size={16} tone="warning" />
      <Type variant="strong" tone="warning" className="flex-1">
        {t('lotList.relabel', { from, to })}
      </Type>
      <IconButton
        icon={Check}
        tone="warning"
        label={done}
        onPress={() => void undoable(done, (tx) => setOnLots(tx, [lotId], 'relabelFrom', null))}
      />
    </View>
  );
}
