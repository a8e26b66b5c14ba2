import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Glyph } from '@/components/ui/Glyph';
import { Type } from '@/components/ui/Type';
import { palette } from '@/constants/tokens';
import type { DraftStage } from '@/drafts/queue';
import { useAppState } from '@/hooks/useAppState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useLotForm } from './form/formContext';
import { useRedraft } from './useRedraft';

const STAGES: DraftStage[] = ['waiting', 'preparing', 'drafting'];
const SIZE = 40;
const RADIUS = 18;
const AROUND = 2 * Math.PI * RADIUS;

/** The ring moves when the stage does, never with the clock. */
function StageRing({ done }: { done: number }) {
  const ring = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: 3, fill: 'none' };
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <View className="absolute -rotate-90">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...ring} stroke={palette.gold} />
          <Circle
            {...ring}
            stroke={palette['gold-text']}
            strokeLinecap="round"
            strokeDasharray={[AROUND * done, AROUND]}
          />
        </Svg>
      </View>
      <Glyph icon={Sparkles} size={18} tone="gold-text" />
    </View>
  );
}

export function DraftProgress({ failed }: { failed: boolean }) {
  const { t } = useTranslation();
  const { drafts } = useWorkspace();
  const { id } = useLotForm().lot;
  const { retry } = useRedraft();
  const online = useAppState(({ sync }) => sync.online && sync.reachable);
  const stage = useSyncExternalStore(drafts.subscribe, () => drafts.stageOf(id));

  if (failed) {
    return (
      <Callout tint="warning" icon={CircleAlert} message={t('lots.draft.failed')}>
        <Button look="outline" label={t('lots.draft.retry')} onPress={retry} />
      </Callout>
    );
  }
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-gold-tint p-3">
      <StageRing done={STAGES.indexOf(stage) / STAGES.length} />
      <View className="flex-1">
        <Type variant="strong" tone="green" aria-live="polite">
          {t(`lots.draft.${stage === 'waiting' && !online ? 'offline' : stage}`)}
        </Type>
        <Type variant="meta" tone="muted">
          {t('lots.draft.editable')}
        </Type>
      </View>
    </View>
  );
}
