import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { nextLotNumber } from '@/database/numbers';
import { useLiveQuery } from '@/hooks/useLiveQuery';

interface NoLotsProps {
  inventoryId: string;
  onCamera: () => void;
  gallery: { pick: () => void; busy: boolean };
}

export function NoLots({ inventoryId, onCamera, gallery }: NoLotsProps) {
  const { t } = useTranslation();
  const number = useLiveQuery((tx) => nextLotNumber(tx, inventoryId), [inventoryId]);
  if (number === undefined) return null;
  return (
    <EmptyState icon={Camera} title={t('lotList.empty', { number })} message={t('lotList.emptyHint')}>
      <Button icon={Camera} label={t('lotList.camera')} onPress={onCamera} />
      <Button
        look="outline"
        icon={Images}
        label={t('lotList.gallery')}
        busy={gallery.busy}
        onPress={gallery.pick}
      />
    </EmptyState>
  );
}

export function NoMatch({ searched, onClear }: { searched: boolean; onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('lotList.noMatch')}
      message={searched ? t('lotList.noMatchHint') : undefined}
    >
      <Button look="outline" label={t('lotList.showAll')} onPress={onClear} />
    </EmptyState>
  );
}
