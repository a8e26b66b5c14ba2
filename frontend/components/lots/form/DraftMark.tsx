import type { FormField } from '@art-inventory/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { useFormValue } from './formContext';

/** The sparkle of a field that holds a draft, until someone edits it. */
export function DraftMark({ field }: { field: FormField }) {
  const { t } = useTranslation();
  const drafted = useFormValue(
    ({ lot, typing }) => lot.aiFields.some((name) => name === field) && !(field in typing),
  );
  if (!drafted) return null;
  return (
    <View accessible role="img" aria-label={t('lots.draft.mark')} testID={`draft-mark-${field}`}>
      <Glyph icon={Sparkles} size={15} tone="gold-text" />
    </View>
  );
}
