import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Spinner } from '@/components/ui/Spinner';
import { LotFormContext } from './form/formContext';
import { LotPage, type LotNavigation } from './LotPage';
import { useOpenLot } from './useOpenLot';

interface LotEditorProps extends LotNavigation {
  lotId: string;
}

export function LotEditor({ lotId, ...navigation }: LotEditorProps) {
  const { t } = useTranslation();
  const open = useOpenLot(lotId);
  if (open) {
    return (
      <LotFormContext key={open.lot.id} value={open.form}>
        <LotPage open={open} {...navigation} />
      </LotFormContext>
    );
  }
  return (
    <Page compact ornament={false} back={!navigation.pane && navigation.onClose}>
      {open === undefined ? (
        <Spinner />
      ) : (
        <EmptyState icon={PackageOpen} title={t('lots.gone.title')} message={t('lots.gone.message')}>
          <Button label={t('common.close')} onPress={navigation.onClose} />
        </EmptyState>
      )}
    </Page>
  );
}
