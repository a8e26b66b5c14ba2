import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { UnfinishedCapture } from '@/components/capture/UnfinishedCapture';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBox } from '@/components/ui/SearchBox';
import { FilterDialog } from './FilterDialog';
import { ListChips } from './ListChips';
import { LotList } from './LotList';
import { NoMatch } from './NoLots';
import { TotalsDialog } from './TotalsDialog';
import { TotalsStrip } from './TotalsStrip';
import { narrows, type LotFilterState } from './useLotFilter';
import type { LotListing } from './useLotListing';
import type { Selection } from './useSelection';
import type { Spotlight } from './useSpotlight';

export type OpenLot = (lotId: string, options?: { review: boolean }) => void;

interface LotBrowserProps {
  inventoryId: string;
  state: LotFilterState;
  listing: LotListing;
  selection: Selection;
  openLotId?: string;
  onOpen: OpenLot;
  spotlight?: Spotlight;
}

/** Holds the text itself, so that a keystroke does not draw the list again. */
function LotSearch({
  onSearch,
  filtered,
  onFilters,
}: {
  onSearch: (text: string) => void;
  filtered: boolean;
  onFilters: () => void;
}) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <SearchBox
      label={t('lotList.search')}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        onSearch(typed);
      }}
      className="mx-gutter mb-1"
      trailing={
        <View className={`m-0.5 rounded-lg ${filtered ? 'bg-gold' : 'bg-transparent'}`}>
          <IconButton
            icon={SlidersHorizontal}
            size={20}
            tone="green"
            label={t('lotList.filters.title')}
            onPress={onFilters}
          />
        </View>
      }
    />
  );
}

/** Search, filters, totals and the lots, for an inventory that has some. */
export function LotBrowser({
  inventoryId,
  state,
  listing,
  selection,
  openLotId,
  onOpen,
  spotlight,
}: LotBrowserProps) {
  const [dialog, setDialog] = useState<'filters' | 'totals'>();
  const { filter, choices } = state;
  const { totals, attention } = listing;
  const close = () => setDialog(undefined);
  const show = (which: typeof dialog) => () => {
    Keyboard.dismiss();
    setDialog(which);
  };
  const header = (
    <View className="gap-2 px-gutter pb-1">
      <View>
        <TotalsStrip
          totals={totals}
          outOf={narrows(filter) ? attention?.all : undefined}
          onPress={show('totals')}
        />
        <ListChips
          inventoryId={inventoryId}
          state={state}
          attention={attention}
          onReview={(lotId) => onOpen(lotId, { review: true })}
        />
      </View>
      <UnfinishedCapture inventoryId={inventoryId} />
    </View>
  );
  return (
    <>
      <LotSearch
        key={state.clearings}
        onSearch={state.search}
        filtered={narrows(choices)}
        onFilters={show('filters')}
      />
      <LotList
        spotlight={spotlight}
        listing={listing}
        selection={selection}
        openLotId={openLotId}
        onOpen={onOpen}
        header={header}
        empty={<NoMatch searched={Boolean(filter.search)} onClear={state.clearAll} />}
      />
      {dialog === 'filters' && (
        <FilterDialog inventoryId={inventoryId} state={state} matches={totals?.listed ?? 0} onClose={close} />
      )}
      {dialog === 'totals' && totals && (
        <TotalsDialog
          inventoryId={inventoryId}
          filter={filter}
          totals={totals}
          onPickRoom={(room) => state.choose({ room })}
          onClose={close}
        />
      )}
    </>
  );
}
