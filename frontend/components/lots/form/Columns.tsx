import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Fields side by side, or one under the other where each would get less than `least` points. */
export function Columns({ least = 132, children }: { least?: number; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) => (
        <View className="shrink grow" style={{ flexBasis: least * Math.min(fontScale, 2) }}>
          {child}
        </View>
      ))}
    </View>
  );
}
