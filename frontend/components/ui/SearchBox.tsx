import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { palette } from '@/constants/tokens';
import { Glyph } from './Glyph';
import { IconButton } from './IconButton';

interface SearchBoxProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** At the right, such as a filter button. */
  trailing?: ReactNode;
  className?: string;
}

export function SearchBox({ label, value, onChangeText, trailing, className = '' }: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <View className={`flex-row items-center rounded-card bg-track ${className}`}>
      <View className="pointer-events-none absolute left-3">
        <Glyph icon={Search} tone="muted" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        className="min-h-control w-0 grow rounded-card py-0 pl-10 pr-2 font-regular text-[16px] text-ink web:outline-green"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          size={18}
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}
