import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FileType from 'lucide-react-native/icons/file-type';
import Images from 'lucide-react-native/icons/images';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';
import type { ExportKind } from '@/hooks/useExport';

const ICONS = { pdf: FileText, docx: FileType, xlsx: FileSpreadsheet, zip: Images, device: Printer };

interface FormatRowProps {
  kind: ExportKind;
  onPress: () => void;
  disabled?: boolean;
  /** Takes the place of the format's own description. */
  hint?: string;
}

export function FormatRow({ kind, onPress, disabled, hint }: FormatRowProps) {
  const { t } = useTranslation();
  const name = t(`exportSheet.formats.${kind}`);
  const description = hint ?? t(`exportSheet.hints.${kind}`);
  return (
    <Tap
      aria-label={name}
      accessibilityHint={description}
      disabled={disabled}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card border border-outline px-3 py-2.5"
    >
      <View className="h-10 w-10 items-center justify-center rounded-full bg-green-tint">
        <Glyph icon={ICONS[kind]} tone="green" />
      </View>
      <View className="flex-1">
        <Type variant="card">{name}</Type>
        <Type variant="meta" tone="muted">
          {description}
        </Type>
      </View>
      <Glyph icon={ChevronRight} tone="muted" />
    </Tap>
  );
}
