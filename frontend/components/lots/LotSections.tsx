import { CONDITION_LABELS, CONDITIONS } from '@art-inventory/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/usePreferences';
import { DimensionsSection } from './DimensionsSection';
import { EstimatePanel } from './EstimatePanel';
import { Columns, Panels } from './form/Columns';
import { LotChoice } from './form/LotChoice';
import { LotField } from './form/LotField';
import { SuggestingField } from './form/SuggestingField';
import { StatusChoice } from './StatusChoice';

/** What a cataloguer adds to the draft, in the order that it is done on site. */
export const LotSections = memo(function LotSections({ photoCount }: { photoCount: number }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const grades = CONDITIONS.map((value) => ({ value, label: CONDITION_LABELS[value][locale] }));
  return (
    <>
      <Panels>
        <EstimatePanel />
        <DimensionsSection />
      </Panels>
      <Panels>
        <View className="grow gap-4">
          <Section title={t('lots.sections.condition')}>
            <LotChoice field="condition" options={[{ value: '', label: t('lots.noCondition') }, ...grades]} />
            <LotField field="conditionNotes" multiline short />
          </Section>
          <Section title={t('lots.sections.inventory')} className="grow">
            <Columns>
              <SuggestingField field="room" />
              <LotField field="quantity" keyboardType="number-pad" selectTextOnFocus />
            </Columns>
            <StatusChoice photoCount={photoCount} />
          </Section>
        </View>
        <Section title={t('lots.sections.details')} className="grow">
          <LotField field="maker" autoCapitalize="words" autoCorrect={false} />
          <LotField field="period" />
          <SuggestingField field="materials" />
          <LotField field="marks" multiline short autoCorrect={false} />
          <LotField field="provenance" multiline short />
        </Section>
      </Panels>
    </>
  );
});
