import { FlashList, type FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchBox } from '@/components/ui/SearchBox';
import { Segments } from '@/components/ui/Segments';
import type { InventorySummary } from '@/database/queries/inventories';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { GROUPINGS, historiesOf, searchInventories, type Grouping } from '@/utils/inventoryHistory';
import { SEARCHED_LIST } from '../searchedList';
import { HistoryHeading } from './HistoryHeading';
import { InventoryTile } from './InventoryTile';
import { StrandedNotices } from './StrandedNotices';

/** The inventories, searched and grouped. */
export const InventoryShelf = memo(function InventoryShelf({ summaries }: { summaries: InventorySummary[] }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance({ floatingButton: true });
  const [search, setSearch] = useState('');
  const [grouping, setGrouping] = useState<Grouping>('none');
  const items = useMemo(() => {
    const found = searchInventories(summaries, search);
    return grouping === 'none'
      ? found
      : historiesOf(found, grouping).flatMap((history) => [history, ...history.members]);
  }, [summaries, search, grouping]);
  const list = useRef<FlashListRef<(typeof items)[number]>>(null);
  const unnamed = grouping === 'none' ? '' : t(`inventories.ungrouped.${grouping}`);

  return (
    <>
      <SearchBox
        label={t('inventories.search')}
        value={search}
        onChangeText={(text) => {
          setSearch(text);
          list.current?.scrollToOffset({ offset: 0, animated: false });
        }}
        className="mx-gutter mb-2"
      />
      <FlashList
        ref={list}
        data={items}
        keyExtractor={(item) => ('members' in item ? `history ${item.key}` : item.inventory.id)}
        getItemType={(item) => ('members' in item ? 'history' : 'inventory')}
        renderItem={({ item }) =>
          'members' in item ? (
            <HistoryHeading history={item} unnamed={unnamed} />
          ) : (
            <InventoryTile summary={item} dated={grouping !== 'none'} />
          )
        }
        ListHeaderComponent={
          <View>
            <Segments
              label={t('inventories.grouping.label')}
              options={GROUPINGS.map((value) => ({ value, label: t(`inventories.grouping.${value}`) }))}
              value={grouping}
              onChange={setGrouping}
              className="mx-gutter mb-3"
            />
            <StrandedNotices />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('inventories.noMatch')}
            message={t('inventories.noMatchHint')}
          />
        }
        {...SEARCHED_LIST}
        contentContainerStyle={{ paddingBottom }}
      />
    </>
  );
});
