import {
  COMMON_CURRENCIES,
  formatMoney,
  localeSchema,
  unitSchema,
  type Preferences,
} from '@art-inventory/core';
import { useTranslation } from 'react-i18next';
import { Labelled } from '@/components/ui/Labelled';
import { Picker } from '@/components/ui/Picker';
import { Section } from '@/components/ui/Section';
import { Segments } from '@/components/ui/Segments';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { usePreferences } from '@/hooks/usePreferences';
import { useWorkspace } from '@/hooks/useWorkspace';
import { showSaveFailure } from '@/store/saveFailure';

const SAMPLE_AMOUNT = 1500;

export function PreferencesPanel() {
  const { t } = useTranslation();
  const { profile } = useWorkspace();
  const { locale, defaultUnit, defaultCurrency } = usePreferences();
  const choose = (preferences: Partial<Preferences>) =>
    void profile.choose(preferences).catch(showSaveFailure);
  const currencies = [...new Set([...COMMON_CURRENCIES, defaultCurrency])];
  return (
    <Section title={t('settings.preferences')}>
      <Labelled label={t('settings.language')}>
        <Segments
          label={t('settings.language')}
          options={localeSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={locale}
          onChange={(value) => choose({ locale: value })}
        />
      </Labelled>
      <Labelled label={t('settings.unit')}>
        <Segments
          label={t('settings.unit')}
          options={unitSchema.options.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
          value={defaultUnit}
          onChange={(value) => choose({ defaultUnit: value })}
        />
      </Labelled>
      <Picker
        label={t('settings.currency')}
        options={currencies.map((value) => ({
          value,
          label: value,
          detail: formatMoney(SAMPLE_AMOUNT, value, locale),
        }))}
        value={defaultCurrency}
        onChange={(value) => choose({ defaultCurrency: value })}
      />
    </Section>
  );
}
