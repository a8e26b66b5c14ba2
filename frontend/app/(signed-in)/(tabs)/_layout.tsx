import { Tabs } from 'expo-router/js-tabs';
import { TAB_BAR_ROOM, TabCapsule } from '@/components/shell/TabCapsule';
import { TabScene } from '@/components/shell/TabScene';
import { TabBarRoom } from '@/hooks/useBottomClearance';

export default function TabsLayout() {
  return (
    <TabBarRoom value={TAB_BAR_ROOM}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={(props) => <TabCapsule {...props} />}
      >
        <Tabs.Screen name="(catalogue)" />
        <Tabs.Screen name="settings" />
      </Tabs>
    </TabBarRoom>
  );
}
