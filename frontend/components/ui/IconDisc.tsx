import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { TINTS, type Tint } from './Badge';
import { Glyph } from './Glyph';

export function IconDisc({ icon, tint = 'greenTint' }: { icon: LucideIcon; tint?: Tint }) {
  return (
    <View className={`rounded-full p-2.5 ${TINTS[tint].ground}`}>
      <Glyph icon={icon} tone={TINTS[tint].tone} />
    </View>
  );
}
