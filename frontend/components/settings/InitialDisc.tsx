import { View } from 'react-native';
import { Type } from '@/components/ui/Type';

export function InitialDisc({ name, large }: { name: string; large?: boolean }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${large ? 'h-14 w-14 bg-page' : 'h-10 w-10 bg-green-tint'}`}
    >
      <Type variant={large ? 'heading' : 'card'} tone="green" allowFontScaling={false}>
        {[...name][0]?.toUpperCase()}
      </Type>
    </View>
  );
}
