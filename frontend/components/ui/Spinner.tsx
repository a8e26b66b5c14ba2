import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { palette } from '@/constants/tokens';

/** Fills its parent while something loads. */
export function Spinner() {
  const { t } = useTranslation();
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator aria-label={t('common.loading')} color={palette.green} />
    </View>
  );
}
