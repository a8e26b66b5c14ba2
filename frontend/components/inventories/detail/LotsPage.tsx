import { formatDay, type Inventory } from '@art-inventory/core';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { UnfinishedCapture } from '@/components/capture/UnfinishedCapture';
import { useGallery } from '@/components/capture/useGallery';
import { ExportSheet } from '@/components/exports/ExportSheet';
import { Button } from '@/components/ui/Button';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import type { RoughSize } from '@/database/queries/lots';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useLocale } from '@/hooks/usePreferences';
import { dotted, tiesOf } from '../describe';
import { InventoryMenu } from './InventoryMenu';
import { LotBrowser, type LotBrowserHandle } from './LotBrowser';
import type { OpenLot } from './LotList';
import { NoLots } from './NoLots';
import { SelectionBar } from './SelectionBar';
import { useSelection } from './useSelection';

interface LotsPageProps {
  inventory: Inventory;
  size: RoughSize;
  openLotId?: string;
  onOpen: OpenLot;
}

export function LotsPage({ inventory, size, openLotId, onOpen }: LotsPageProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const paddingBottom = useBottomClearance();
  const { id } = inventory;
  const selection = useSelection();
  const gallery = useGallery({ kind: 'import', ownerId: id }, { takesDrops: !openLotId });
  const [exporting, setExporting] = useState(false);
  const browser = useRef<LotBrowserHandle>(null);
  const isEmpty = size === 'empty';
  const openCamera = () => router.navigate(`/inventories/${id}/capture`);

  const ticked = isEmpty ? null : selection.ids;
  const { allTicked } = selection;
  const actions = ticked ? (
    <Button
      look="link"
      label={t(allTicked ? 'lotList.selection.none' : 'lotList.selection.all')}
      onPress={
        allTicked
          ? selection.tickNone
          : async () => selection.tickAll((await browser.current?.matchingIds()) ?? [])
      }
      className="-my-1 mr-3"
    />
  ) : (
    <>
      {!isEmpty && (
        <IconButton
          icon={Images}
          label={t('lotList.gallery')}
          disabled={gallery.busy}
          onPress={gallery.pick}
        />
      )}
      <IconButton icon={Share} label={t('lotList.export')} onPress={() => setExporting(true)} />
      <IconButton
        icon={Pencil}
        label={t('common.edit')}
        onPress={() => router.navigate(`/inventories/${id}/edit`)}
      />
      <InventoryMenu
        inventoryId={id}
        size={size}
        onSelect={selection.tickNone}
        onLastLot={() => browser.current?.showLast()}
      />
    </>
  );

  return (
    <Page
      back={ticked ? selection.end : true}
      title={inventory.name}
      subtitle={
        ticked
          ? t('lotList.selection.count', { count: ticked.size })
          : dotted(...tiesOf(inventory, locale).slice(0, 2), formatDay(inventory.date, locale))
      }
      actions={actions}
      ornament={false}
    >
      {isEmpty ? (
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
          <View className="gap-2 px-gutter">
            <UnfinishedCapture inventoryId={id} />
          </View>
          <NoLots inventoryId={id} onCamera={openCamera} gallery={gallery} />
        </ScrollView>
      ) : (
        <>
          <LotBrowser
            ref={browser}
            inventoryId={id}
            ticked={ticked}
            onToggle={selection.toggle}
            onFilter={selection.untickAll}
            openLotId={openLotId}
            onOpen={onOpen}
          />
          {ticked ? (
            <SelectionBar inventoryId={id} ticked={ticked} onDone={selection.end} />
          ) : (
            <FloatingButton icon={Camera} label={t('lotList.camera')} onPress={openCamera} />
          )}
        </>
      )}
      <ExportSheet inventoryId={id} open={exporting} onClose={() => setExporting(false)} />
      {gallery.veil}
    </Page>
  );
}
