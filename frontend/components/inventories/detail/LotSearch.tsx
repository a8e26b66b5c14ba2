import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { SearchBox } from '@/components/ui/SearchBox';

interface LotSearchProps {
  onSearch: (text: string) => void;
  filtered: boolean;
  onFilters: () => void;
}

/** Holds the text itself, so that a keystroke does not draw the list again. */
export const LotSearch = memo(function LotSearch({ onSearch, filtered, onFilters }: LotSearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <SearchBox
      label={t('lotList.search')}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        onSearch(typed);
      }}
      className="mx-gutter mb-1"
      trailing={
        <View className={`m-0.5 rounded-lg ${filtered ? 'bg-gold' : 'bg-transparent'}`}>
          <IconButton
            icon={SlidersHorizontal}
            size={20}
            tone="green"
            label={t('lotList.filters.title')}
            onPress={onFilters}
          />
        </View>
      }
    />
  );
});
