import { CATEGORIES, CATEGORY_LABELS, fold, type Category, type Lot } from '@art-inventory/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/usePreferences';
import { Alternatives } from './Alternatives';
import { DraftProgress } from './DraftProgress';
import { LotChoice } from './form/LotChoice';
import { LotField } from './form/LotField';
import { useRedraft } from './useRedraft';

export function IdentificationSection({ lot, hasPhotos }: { lot: Lot; hasPhotos: boolean }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { regenerate } = useRedraft();
  const { aiState, alternatives } = lot;
  const failed = aiState === 'failed' && !(lot.title && lot.category);
  const sortKey = (category: Category) =>
    category === 'other' ? '~' : fold(CATEGORY_LABELS[category][locale]);
  const categories = [...CATEGORIES]
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1))
    .map((value) => ({ value, label: CATEGORY_LABELS[value][locale] }));

  return (
    <Section
      className="grow"
      title={t('lots.sections.identification')}
      aside={
        hasPhotos && (
          <Button
            look="link"
            icon={RefreshCw}
            label={t('lots.draft.regenerate')}
            onPress={regenerate}
            className="-my-3"
          />
        )
      }
    >
      {hasPhotos && (aiState === 'pending' || failed) && <DraftProgress failed={failed} />}
      <LotField field="title" multiline short blurOnSubmit returnKeyType="done" />
      <Alternatives readings={alternatives} />
      <LotChoice field="category" options={[{ value: '', label: t('lots.noCategory') }, ...categories]} />
      <LotField field="description" multiline />
    </Section>
  );
}
