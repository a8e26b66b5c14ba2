import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { palette } from '@/constants/tokens';

/** Two rectangles joined by mitres. */
function frame(left: number, top: number, right: number, bottom: number, moulding: number): string {
  const [l, t, r, b] = [left + moulding, top + moulding, right - moulding, bottom - moulding];
  const mitres = `M${left} ${top}L${l} ${t}M${right} ${top}L${r} ${t}M${left} ${bottom}L${l} ${b}M${right} ${bottom}L${r} ${b}`;
  return `M${left} ${top}H${right}V${bottom}H${left}ZM${l} ${t}H${r}V${b}H${l}Z${mitres}`;
}

/** The hairline picture frames at the top right of a page, each leaning on the one before. */
export function FramesOrnament() {
  return (
    <View aria-hidden pointerEvents="none" className="absolute right-0 top-0">
      <Svg width={164} height={96} viewBox="0 0 164 96">
        <G fill={palette.page} stroke={palette.gold} strokeWidth={0.8} strokeOpacity={0.6}>
          <Path d={frame(40, 10, 102, 84, 7)} />
          <Path d={frame(92, 44, 148, 84, 5)} />
          <Ellipse cx={36} cy={61} rx={18} ry={23} />
          <Ellipse cx={36} cy={61} rx={14} ry={19} />
        </G>
      </Svg>
    </View>
  );
}
