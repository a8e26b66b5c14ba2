import { router, usePathname } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Library from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';
import { shadows, sizes } from '@/constants/tokens';
import { inventoryToCaptureIn } from '@/database/queries/captureTarget';
import { useAppState } from '@/hooks/useAppState';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useIsDesk } from '@/hooks/useIsDesk';
import { useToastFloor } from '@/hooks/useToastFloor';
import { useWorkspace } from '@/hooks/useWorkspace';

const LIFT = 8;
export const TAB_BAR_ROOM = sizes.bar + LIFT;

interface TabProps {
  icon: LucideIcon;
  label: string;
  current?: boolean;
  /** A dot that asks for a look. */
  flagged?: boolean;
  onPress: () => void;
}

function Tab({ icon, label, current = false, flagged, onPress }: TabProps) {
  return (
    <Tap
      role="tab"
      aria-label={label}
      aria-selected={current}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5 rounded-sheet"
    >
      <View className={`rounded-full px-4 py-1 ${current ? 'bg-gold' : 'bg-transparent'}`}>
        <Glyph icon={icon} size={22} tone="green" />
        {flagged && (
          <View className="absolute right-3 top-0.5 h-2.5 w-2.5 rounded-full border border-page bg-danger" />
        )}
      </View>
      <Type
        variant="metaStrong"
        tone={current ? 'green' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Type>
    </Tap>
  );
}

export function TabCapsule({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const hasStuck = useAppState(({ sync }) => sync.pending.stuck > 0);
  const inSettings = state.routes[state.index]?.name === 'settings';
  // On a desk an inventory has two panes, and the capsule keeps to the list's.
  const inInventory = usePathname().startsWith('/inventories/');
  const underList = useIsDesk() && inInventory;
  useToastFloor(useBottomClearance());

  /** The event lets a stack go back to its first screen when its own tab is tapped. */
  function open(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (target !== state.routes[state.index]?.key) navigation.navigate(name);
  }

  async function capture() {
    const id = await store.read(inventoryToCaptureIn);
    router.navigate(id ? `/inventories/${id}/capture` : '/inventories/new');
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 items-center"
      style={{ bottom: insets.bottom + LIFT }}
    >
      <View
        pointerEvents="box-none"
        className={`w-full max-w-desk px-4 ${underList ? 'items-start' : 'items-center'}`}
      >
        <View
          role="tablist"
          className="h-bar w-full max-w-capsule flex-row rounded-sheet bg-page px-2"
          style={shadows.floating}
        >
          <Tab
            icon={Library}
            label={t('common.tabs.inventories')}
            current={!inSettings}
            onPress={() => open('(catalogue)')}
          />
          <Tab icon={Camera} label={t('common.tabs.capture')} onPress={() => void capture()} />
          <Tab
            icon={Settings}
            label={t('common.tabs.settings')}
            current={inSettings}
            flagged={hasStuck}
            onPress={() => open('settings')}
          />
        </View>
      </View>
    </View>
  );
}
