import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormBody } from '@/components/ui/FormBody';
import { Page } from '@/components/ui/Page';
import { Type } from '@/components/ui/Type';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { shadows } from '@/constants/tokens';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useLocale } from '@/hooks/usePreferences';
import { chooseSignInLanguage } from '@/store/session';

interface DoorwayProps {
  title: string;
  /** Under the title. */
  lead: ReactNode;
  back?: () => void;
  children: ReactNode;
}

/** The frame of the screens before sign-in: a large title over a white panel. */
export function Doorway({ title, lead, back, children }: DoorwayProps) {
  const { t } = useTranslation();
  const otherLocale = useLocale() === 'en' ? 'fr' : 'en';
  const { width } = useWindowDimensions();
  const clearance = useBottomClearance();
  const isWide = width >= 600;
  const language = (
    <Button
      look="link"
      className="px-3"
      label={LANGUAGE_NAMES[otherLocale]}
      onPress={() => chooseSignInLanguage(otherLocale)}
    />
  );
  return (
    <Page back={back} width="form" actions={language}>
      <FormBody>
        <View className={`gap-2 ${isWide ? 'mt-16' : 'mt-4'}`}>
          <Type variant="label" tone="gold-text">
            {t('common.appName')}
          </Type>
          <Type role="heading" variant={width < 370 ? 'hero' : 'display'}>
            {title}
          </Type>
          {lead}
        </View>
        <View
          className={`gap-4 bg-page ${isWide ? 'rounded-sheet border border-outline p-8' : '-mx-gutter grow rounded-t-sheet px-gutter pt-8'}`}
          style={
            isWide ? shadows.faint : [shadows.rising, { marginBottom: -clearance, paddingBottom: clearance }]
          }
        >
          {children}
        </View>
      </FormBody>
    </Page>
  );
}
