import type { LucideIcon } from 'lucide-react-native';
import { palette, type Shade } from '@/constants/tokens';

interface GlyphProps {
  icon: LucideIcon;
  size?: number;
  tone?: Shade;
  strokeWidth?: number;
}

/** A decorative line icon; whatever holds it carries the name. */
export function Glyph({ icon: Icon, size = 20, tone = 'ink', strokeWidth = 1.75 }: GlyphProps) {
  return <Icon aria-hidden size={size} color={palette[tone]} strokeWidth={strokeWidth} style={rigid} />;
}

const rigid = { flexShrink: 0 };
