import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/utils/goBack';
import { FramesOrnament } from './FramesOrnament';
import { IconButton } from './IconButton';
import { Type } from './Type';

const WIDTHS = { form: 'max-w-form', page: 'max-w-page', desk: 'max-w-desk' };

interface PageProps {
  title?: string;
  subtitle?: string;
  /** `true` goes back, or home when the page was opened from a link. */
  back?: boolean | (() => void);
  /** Icon buttons, level with the back chevron. */
  actions?: ReactNode;
  /** Puts a smaller title beside the chevron, to leave the room to a form. */
  compact?: boolean;
  ornament?: boolean;
  width?: keyof typeof WIDTHS;
  /** Fills the rest of the page, with no gutter and no scrolling of its own. */
  children: ReactNode;
}

export function Page(props: PageProps) {
  const { title, subtitle, back, actions, compact, ornament = true, width = 'page', children } = props;
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const heading = title !== undefined && (
    <View className={compact ? 'flex-1' : 'px-gutter pb-3'}>
      <Type role="heading" variant={compact ? 'heading' : 'title'} numberOfLines={compact ? 1 : 2}>
        {title}
      </Type>
      {subtitle ? (
        <Type variant={compact ? 'meta' : 'body'} tone="muted" numberOfLines={compact ? 1 : 2}>
          {subtitle}
        </Type>
      ) : null}
    </View>
  );
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {ornament && <FramesOrnament />}
      <View className={`w-full flex-1 self-center ${WIDTHS[width]}`}>
        <View className={`min-h-[52px] flex-row items-center py-1 pr-2 ${back ? 'pl-1' : 'pl-gutter'}`}>
          {back && (
            <IconButton
              icon={ChevronLeft}
              size={26}
              label={t('common.back')}
              onPress={back === true ? goBack : back}
            />
          )}
          {(compact && heading) || <View className="flex-1" />}
          {actions}
        </View>
        {!compact && heading}
        {children}
      </View>
    </View>
  );
}
