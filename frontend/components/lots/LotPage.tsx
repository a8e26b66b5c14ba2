import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormBody } from '@/components/ui/FormBody';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { Type } from '@/components/ui/Type';
import { deleteLots, restoreLots } from '@/database/actions/lots';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { useWrite } from '@/hooks/useWrite';
import { useLotKeys } from '@/platform/lotKeys';
import { showToast } from '@/store/notices';
import { Panels } from './form/Columns';
import { useLotForm } from './form/formContext';
import { IdentificationSection } from './IdentificationSection';
import { LotNotices } from './LotNotices';
import { LotSections } from './LotSections';
import { LotPhotos } from './photos/LotPhotos';
import type { OpenLot } from './useOpenLot';

export interface LotNavigation {
  onNavigate: (lotId: string) => void;
  onClose: () => void;
  /** After Save, Delete or the last approval, where that leads elsewhere than `onClose`. */
  onFinish?: () => void;
  /** The main button approves the draft and steps to the next one. */
  review?: boolean;
  /** Beside the list, where Save stays on the lot. */
  pane?: boolean;
}

export function LotPage({
  open,
  onNavigate,
  onClose,
  onFinish = onClose,
  review,
  pane,
}: LotNavigation & { open: OpenLot }) {
  const { lot, photos, inventory, neighbours } = open;
  const { previousId, nextId, nextToReviewId, toReviewCount } = neighbours;
  const { t } = useTranslation();
  const form = useLotForm();
  const write = useWrite();
  // The photo and the draft are drawn first: they are all that a review looks at.
  const drawsRest = useDeferredValue(true, false);
  const finish = useOnce(onFinish);
  const stepTo = (id: string | null) => void (id && onNavigate(id));

  async function save() {
    if (!(await form.approve())) return;
    if (review && nextToReviewId) return stepTo(nextToReviewId);
    if (review) showToast({ message: t('lots.review.over') });
    else if (pane) return showToast({ message: t('lots.saved', { number: lot.lotNumber }) });
    finish();
  }

  async function remove() {
    if (!(await form.save((tx) => deleteLots(tx, [lot.id])))) return;
    showToast({
      message: t('lots.deleted', { number: lot.lotNumber }),
      action: { label: t('common.undo'), onPress: () => write((tx) => restoreLots(tx, [lot.id])) },
    });
    if (review && nextToReviewId) stepTo(nextToReviewId);
    else finish();
  }

  const hasKeys = useLotKeys(
    { previous: () => stepTo(previousId), next: () => stepTo(nextId), save },
    useIsOnScreen(),
  );
  const mainLabel = t(
    review ? (nextToReviewId ? 'lots.review.approveAndNext' : 'lots.review.approve') : 'common.save',
  );

  return (
    <Page
      compact
      width={pane ? 'desk' : 'page'}
      ornament={false}
      back={!pane && onClose}
      title={t('lots.title', { number: lot.lotNumber })}
      subtitle={review ? t('lots.review.left', { count: toReviewCount }) : inventory.name}
      actions={
        <>
          <IconButton
            icon={ChevronUp}
            label={t('lots.previous')}
            disabled={!previousId}
            onPress={() => stepTo(previousId)}
          />
          <IconButton
            icon={ChevronDown}
            label={t('lots.next')}
            disabled={!nextId}
            onPress={() => stepTo(nextId)}
          />
          {pane && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
        </>
      }
    >
      <FormBody
        footer={
          <Button label={mainLabel} icon={review ? Check : undefined} onPress={save} className="flex-1" />
        }
      >
        <LotNotices lot={lot} />
        <Panels>
          <LotPhotos lot={lot} photos={photos} />
          <IdentificationSection lot={lot} hasPhotos={photos.length > 0} />
        </Panels>
        {drawsRest && (
          <>
            <LotSections photoCount={photos.length} />
            <Button look="dangerLink" icon={Trash} label={t('lots.delete')} onPress={remove} />
          </>
        )}
        {hasKeys && pane && (
          <Type variant="meta" tone="muted" className="text-center">
            {t('lots.keys', { action: mainLabel })}
          </Type>
        )}
      </FormBody>
    </Page>
  );
}

/** A double tap on Save must not go back twice. */
function useOnce(action: () => void) {
  const done = useRef(false);
  return () => {
    if (!done.current) action();
    done.current = true;
  };
}
