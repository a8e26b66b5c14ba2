import { View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import { palette } from '@/constants/tokens';

/** The hairline picture frames at the top right of a page. */
export function FramesOrnament() {
  return (
    <View aria-hidden className="pointer-events-none absolute right-0 top-0">
      <Svg width={190} height={150} viewBox="0 0 190 150">
        <G fill="none" stroke={palette.gold} strokeWidth={0.8} opacity={0.5}>
          <Ellipse cx={58} cy={22} rx={30} ry={38} />
          <Ellipse cx={58} cy={22} rx={24} ry={32} />
          <Path d="M78 -8H168V86H78ZM87 1H159V77H87ZM78 86L87 77M168 86L159 77" />
          <Path d="M136 52H216V124H136ZM143 59H209V117H143ZM136 52L143 59M136 124L143 117" />
          <Rect x={152} y={68} width={48} height={40} />
        </G>
      </Svg>
    </View>
  );
}
