import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface ColumnsProps {
  least?: number;
  gap?: number;
  children: ReactNode;
}

/** Fields side by side, or one under the other where each would get less than `least` points. */
export function Columns({ least = 132, gap = 12, children }: ColumnsProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap" style={{ gap }}>
      {Children.map(children, (child) => (
        <View className="max-w-full shrink grow" style={{ flexBasis: least * Math.min(fontScale, 2) }}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** Two sections, side by side on a desk. */
export function Panels({ children }: { children: ReactNode }) {
  return (
    <Columns least={350} gap={16}>
      {children}
    </Columns>
  );
}
