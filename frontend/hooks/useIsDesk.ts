import { useWindowDimensions } from 'react-native';
import { DESK_FROM_WIDTH } from '@/constants/tokens';

export function useIsDesk(): boolean {
  return useWindowDimensions().width >= DESK_FROM_WIDTH;
}
