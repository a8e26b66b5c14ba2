import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { requestDrafts } from '@/database/actions/drafts';
import { setOnLots } from '@/database/actions/selection';
import { liveLotIds, pageOfLots, type LotFilter } from '@/database/queries/lots';
import type { Attention } from '@/database/queries/totals';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useLocale } from '@/hooks/usePreferences';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useWrite } from '@/hooks/useWrite';
import { useUndoable } from '../useUndoable';
import { chosenOptions } from './filterOptions';
import { narrows, type Choose } from './useLotFilter';

interface ListChipsProps {
  inventoryId: string;
  filter: LotFilter;
  choose: Choose;
  attention?: Attention;
  onReview: (lotId: string) => void;
}

/** The filters in force, and the work that waits. Under a filter, only the work that it singles out. */
export function ListChips({ inventoryId, filter, choose, attention, onReview }: ListChipsProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { store } = useWorkspace();
  const isDesk = useIsDesk();
  const write = useWrite();
  const undoable = useUndoable();
  const waiting = (kind: Exclude<keyof Attention, 'all'>) =>
    narrows(filter) && !filter[kind] ? 0 : (attention?.[kind] ?? 0);

  async function review() {
    const [first] = await store.read((tx) =>
      pageOfLots(tx, inventoryId, { toReview: true }, { offset: 0, limit: 1 }),
    );
    if (first) onReview(first.lot.id);
  }
  const retry = () =>
    write(async (tx) => requestDrafts(tx, await liveLotIds(tx, inventoryId, { draftFailed: true })));
  async function relabelAll() {
    const ids = await store.read((tx) => liveLotIds(tx, inventoryId, filter));
    const message = t('lotList.selection.changed', { count: ids.length });
    if (await undoable(message, (tx) => setOnLots(tx, ids, 'relabelFrom', null)))
      choose({ toRelabel: undefined });
  }

  const chips = (
    <>
      {chosenOptions(filter, t, locale).map(({ label, toggled }, place) => (
        <Chip key={place} chosen icon={X} label={label} onPress={() => choose(toggled)} />
      ))}
      {waiting('toReview') > 0 && (
        <Chip
          icon={Sparkles}
          label={t('lotList.waiting.review', { count: waiting('toReview') })}
          onPress={review}
        />
      )}
      {waiting('draftFailed') > 0 && (
        <Chip
          icon={RotateCw}
          label={t('lotList.waiting.retry', { count: waiting('draftFailed') })}
          onPress={retry}
        />
      )}
      {waiting('toRelabel') > 0 &&
        (filter.toRelabel ? (
          <Chip icon={Check} label={t('lotList.allRelabelled')} onPress={relabelAll} />
        ) : (
          <Chip
            icon={Tag}
            label={t('lotList.waiting.relabel', { count: waiting('toRelabel') })}
            onPress={() => choose({ toRelabel: true })}
          />
        ))}
    </>
  );
  // One line on a phone, to leave the room to the lots. A mouse cannot swipe, so there they wrap.
  if (isDesk) return <View className="flex-row flex-wrap gap-x-2">{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter"
      contentContainerClassName="gap-2 px-gutter"
    >
      {chips}
    </ScrollView>
  );
}
