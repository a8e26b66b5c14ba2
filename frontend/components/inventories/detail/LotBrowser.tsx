import { memo, useCallback, useEffect, useImperativeHandle, useMemo, useState, type Ref } from 'react';
import { Keyboard, View } from 'react-native';
import { UnfinishedCapture } from '@/components/capture/UnfinishedCapture';
import { liveLotIds } from '@/database/queries/lots';
import { useWorkspace } from '@/hooks/useWorkspace';
import { FilterDialog } from './FilterDialog';
import { ListChips } from './ListChips';
import { LotList, type OpenLot } from './LotList';
import { LotSearch } from './LotSearch';
import { NoMatch } from './NoLots';
import { TotalsDialog } from './TotalsDialog';
import { TotalsStrip } from './TotalsStrip';
import { narrows, useLotFilter } from './useLotFilter';
import { useLotListing } from './useLotListing';
import { useSpotlight } from './useSpotlight';

export interface LotBrowserHandle {
  matchingIds(): Promise<string[]>;
  showLast(): void;
}

interface LotBrowserProps {
  inventoryId: string;
  ticked: ReadonlySet<string> | null;
  onToggle: (lotId: string) => void;
  /** Other lots are about to show, and none that is out of sight must stay ticked. */
  onFilter: () => void;
  openLotId?: string;
  onOpen: OpenLot;
  ref: Ref<LotBrowserHandle>;
}

/**
 * Search, filters, totals and the lots. What it hands to the list depends on the filter that the
 * rows answer, not the one asked for, so a search draws nothing until its rows are read.
 */
export const LotBrowser = memo(function LotBrowser({ inventoryId, onFilter, ref, ...rows }: LotBrowserProps) {
  const { openLotId, onOpen } = rows;
  const { store } = useWorkspace();
  const { filter, choices, search, choose, clearChoices, clearAll, clearings } = useLotFilter();
  const { held, length, follow, totals, attention } = useLotListing(inventoryId, filter);
  const [spotlight, setSpotlight] = useSpotlight(inventoryId, filter, openLotId);
  const [dialog, setDialog] = useState<'filters' | 'totals'>();
  const shown = held?.filter ?? filter;

  useEffect(onFilter, [onFilter, shown]);
  useImperativeHandle(ref, () => ({
    matchingIds: () => store.read((tx) => liveLotIds(tx, inventoryId, shown)),
    showLast: () => setSpotlight({ position: Math.max(0, length - 1) }),
  }));

  const show = useCallback((which: typeof dialog) => {
    Keyboard.dismiss();
    setDialog(which);
  }, []);
  const showFilters = useCallback(() => show('filters'), [show]);
  const showTotals = useCallback(() => show('totals'), [show]);
  const close = useCallback(() => setDialog(undefined), []);

  const header = useMemo(
    () => (
      <View className="gap-2 px-gutter pb-1">
        <View>
          <TotalsStrip
            totals={totals}
            outOf={narrows(shown) ? attention?.all : undefined}
            onPress={showTotals}
          />
          <ListChips
            inventoryId={inventoryId}
            filter={shown}
            choose={choose}
            attention={attention}
            onReview={(lotId) => onOpen(lotId, { review: true })}
          />
        </View>
        <UnfinishedCapture inventoryId={inventoryId} />
      </View>
    ),
    [inventoryId, shown, totals, attention, choose, onOpen, showTotals],
  );
  const empty = useMemo(
    () => <NoMatch searched={Boolean(shown.search)} onClear={clearAll} />,
    [shown, clearAll],
  );

  return (
    <>
      <LotSearch key={clearings} onSearch={search} filtered={narrows(choices)} onFilters={showFilters} />
      {held && <LotList {...rows} {...{ held, length, follow, spotlight, header, empty }} />}
      {dialog === 'filters' && (
        <FilterDialog
          {...{ inventoryId, choices, choose, clearChoices }}
          matches={totals?.listed ?? 0}
          onClose={close}
        />
      )}
      {dialog === 'totals' && totals && (
        <TotalsDialog
          inventoryId={inventoryId}
          filter={filter}
          totals={totals}
          onPickRoom={(room) => choose({ room })}
          onClose={close}
        />
      )}
    </>
  );
});
