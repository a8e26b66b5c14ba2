import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Glyph } from '@/components/ui/Glyph';
import { IconDisc } from '@/components/ui/IconDisc';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';

interface SettingsRowProps {
  icon: LucideIcon;
  label: string;
  destructive?: boolean;
  onPress: () => void;
}

export function SettingsRow({ icon, label, destructive, onPress }: SettingsRowProps) {
  return (
    <Tap
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card border border-outline bg-page px-4 py-3"
    >
      <IconDisc icon={icon} tint={destructive ? 'danger' : 'greenTint'} />
      <Type variant="card" tone={destructive ? 'danger' : 'ink'} className="flex-1">
        {label}
      </Type>
      {!destructive && <Glyph icon={ChevronRight} tone="muted" />}
    </Tap>
  );
}
