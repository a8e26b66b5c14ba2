import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { SEARCHED_LIST } from '../searchedList';
import { BlankRow, LotRow } from './LotRow';
import type { LotWindow } from './useLotListing';
import type { Spotlight } from './useSpotlight';

/** In points. Each row drawn out of sight delays those in view. */
const ROW_AHEAD = 120;
/** At the foot of the screen, under the floating button and bar. */
const COVERED_ROWS = 2;
const AT_ONCE = { minimumViewTime: 0 };

export type OpenLot = (lotId: string, options?: { review: boolean }) => void;

interface LotListProps {
  held: LotWindow;
  length: number;
  /** Told the first position in view. */
  follow: (position: number) => void;
  ticked: ReadonlySet<string> | null;
  onToggle: (lotId: string) => void;
  openLotId?: string;
  onOpen: OpenLot;
  header: ReactElement;
  empty: ReactElement;
  spotlight?: Spotlight;
}

/** The list's items are bare positions, so it scrolls anywhere while a few dozen lots are in memory. */
export const LotList = memo(function LotList({
  held,
  length,
  follow,
  ticked,
  onToggle,
  openLotId,
  onOpen,
  header,
  empty,
  spotlight,
}: LotListProps) {
  const list = useRef<FlashListRef<number>>(null);
  const paddingBottom = useBottomClearance({ floatingButton: true });
  const [laidOut, setLaidOut] = useState(false);
  const positions = useMemo(() => [...Array(length).keys()], [length]);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [held.filter]);
  // A lot just made has a position before the list has grown to it.
  const reachable = laidOut && spotlight !== undefined && spotlight.position < length;
  // A far jump lands among blank rows, so it is adjusted once the real ones have their heights.
  const isRead = reachable && held.rows[spotlight.position - held.offset] !== undefined;
  const shown = useRef<Spotlight>(undefined);
  useEffect(() => {
    if (!reachable || !list.current || shown.current === spotlight) return;
    if (isRead) shown.current = spotlight;
    const index = spotlight.position;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (index >= startIndex && index <= endIndex - COVERED_ROWS) return;
    // scrollToIndex stops short of the padding that lifts the last rows clear.
    if (index >= length - COVERED_ROWS) list.current.scrollToEnd({ animated: false });
    else void list.current.scrollToIndex({ index, viewPosition: 0.4 });
  }, [reachable, isRead, spotlight, length]);

  return (
    <FlashList
      ref={list}
      data={positions}
      keyExtractor={String}
      renderItem={({ item: position }) => {
        const summary = held.rows[position - held.offset];
        if (!summary) return <BlankRow />;
        const { id } = summary.lot;
        return (
          <LotRow
            summary={summary}
            ticked={ticked?.has(id)}
            open={id === openLotId}
            onOpen={onOpen}
            onToggle={onToggle}
          />
        );
      }}
      drawDistance={ROW_AHEAD}
      onLoad={() => setLaidOut(true)}
      viewabilityConfig={AT_ONCE}
      onViewableItemsChanged={({ viewableItems: [first] }) => first && follow(first.index ?? 0)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      {...SEARCHED_LIST}
      contentContainerStyle={{ paddingBottom }}
    />
  );
});
