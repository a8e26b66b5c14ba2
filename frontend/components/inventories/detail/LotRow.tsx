import { CATEGORY_LABELS, formatEstimate, STATUS_LABELS, type LotStatus } from '@art-inventory/core';
import Check from 'lucide-react-native/icons/check';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoImage } from '@/components/capture/PhotoImage';
import { Badge, type Tint } from '@/components/ui/Badge';
import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';
import type { LotSummary } from '@/database/queries/lots';
import { useLocale } from '@/hooks/usePreferences';
import { dotted } from '../describe';
import { RelabelNotice } from './RelabelNotice';

const STATUS_TINTS: Record<LotStatus, Tint> = {
  draft: 'neutral',
  ready: 'success',
  sold: 'green',
  withdrawn: 'danger',
};

interface LotRowProps {
  summary: LotSummary;
  /** Undefined outside selection. */
  ticked?: boolean;
  /** Its editor is beside the list. */
  open: boolean;
  onOpen: (lotId: string) => void;
  onToggle: (lotId: string) => void;
}

function Row({ summary: { lot, status, coverId }, ticked, open, onOpen, onToggle }: LotRowProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const selecting = ticked !== undefined;
  const number = t('lotList.lot', { number: lot.lotNumber });
  const title = lot.title.trim() || t(lot.aiState === 'pending' ? 'lotList.drafting' : 'lotList.untitled');
  const kind = dotted(lot.category && CATEGORY_LABELS[lot.category][locale], lot.room);
  const estimate = formatEstimate(lot, locale);
  const toReview = lot.toReview && t('lotList.toReview');
  const badges: { tint: Tint; label: string | false }[] = [
    { tint: 'greenTint', label: estimate },
    { tint: STATUS_TINTS[status], label: STATUS_LABELS[status][locale] },
    { tint: 'warning', label: lot.aiState === 'failed' && t('lotList.draftFailed') },
  ];
  return (
    <View
      className={`mx-gutter mb-2 rounded-card border ${ticked || open ? 'border-green bg-section' : 'border-outline bg-page'}`}
    >
      <Tap
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={ticked}
        aria-label={[number, title, kind, ...badges.map(({ label }) => label), toReview]
          .filter(Boolean)
          .join(', ')}
        onPress={() => (selecting ? onToggle : onOpen)(lot.id)}
        onLongPress={() => onToggle(lot.id)}
        className="flex-row gap-3 p-2"
      >
        <View className="h-[88px] w-[88px] items-center justify-center overflow-hidden rounded-photo bg-filled">
          {coverId ? (
            <PhotoImage photoId={coverId} size="thumbnail" style={{ width: '100%', height: '100%' }} />
          ) : (
            <Glyph icon={ImageOff} tone="muted" />
          )}
          {toReview && (
            <View className="absolute inset-x-0 bottom-0 bg-gold py-0.5">
              <Type
                variant="metaStrong"
                tone="green"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                className="text-center"
              >
                {toReview}
              </Type>
            </View>
          )}
          {selecting && (
            <View
              className={`absolute left-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full border-2 ${ticked ? 'border-page bg-green' : 'border-green bg-page'}`}
            >
              {ticked && <Glyph icon={Check} size={14} strokeWidth={3} tone="page" />}
            </View>
          )}
        </View>
        <View className="flex-1 justify-center gap-0.5">
          <Type variant="meta" tone="muted" numberOfLines={1}>
            <Type variant="metaStrong" tone="gold-text">
              {number}
            </Type>
            {kind && ` · ${kind}`}
          </Type>
          <Type
            variant={lot.title.trim() ? 'card' : 'large'}
            tone={lot.title.trim() ? 'ink' : 'muted'}
            numberOfLines={2}
          >
            {title}
          </Type>
          <View className="mt-0.5 flex-row flex-wrap gap-1">
            {badges.map(({ tint, label }, place) =>
              label ? <Badge key={place} tint={tint} label={label} /> : null,
            )}
          </View>
        </View>
      </Tap>
      {lot.relabelFrom !== null && <RelabelNotice lotId={lot.id} from={lot.relabelFrom} to={lot.lotNumber} />}
    </View>
  );
}

/** Every write reads the rows afresh; only those that differ are drawn again. */
export const LotRow = memo(Row, ({ summary: was, ...before }, { summary, ...after }) => {
  const sameRest = (Object.keys(after) as (keyof typeof after)[]).every((key) => before[key] === after[key]);
  return sameRest && (was === summary || JSON.stringify(was) === JSON.stringify(summary));
});

/** Holds the place of a lot that is being read. */
export function BlankRow() {
  return <View className="mx-gutter mb-2 h-[106px] rounded-card bg-section" />;
}
