import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { Spinner } from '@/components/ui/Spinner';
import { Type } from '@/components/ui/Type';
import { sizes } from '@/constants/tokens';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useTeam } from '@/hooks/useTeam';
import { InviteDialog } from './InviteDialog';
import { IssuedCodeDialog, type Issued } from './IssuedCodeDialog';
import { InvitationRow, MemberRow } from './TeamRows';

export function TeamList() {
  const { t } = useTranslation();
  const { team, failure, reload, change } = useTeam();
  const [dialog, setDialog] = useState<'invite' | Issued | null>(null);
  const paddingBottom = useBottomClearance({ floatingButton: true });
  const close = () => setDialog(null);
  return (
    <>
      <ScrollView contentContainerStyle={{ paddingBottom, paddingHorizontal: sizes.gutter, gap: 12 }}>
        {failure && (
          <Callout tint="warning" message={failure}>
            <Button look="outline" label={t('common.retry')} onPress={() => void reload()} />
          </Callout>
        )}
        {!team && !failure && <Spinner />}
        {team?.members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            change={change}
            onReset={(issued) => setDialog({ ...issued, purpose: 'reset' })}
          />
        ))}
        {Boolean(team?.invitations.length) && (
          <Type role="heading" aria-level={2} variant="label" tone="muted" className="mt-3">
            {t('members.invitations')}
          </Type>
        )}
        {team?.invitations.map((invitation) => (
          <InvitationRow key={invitation.id} invitation={invitation} change={change} />
        ))}
      </ScrollView>
      <FloatingButton icon={UserRoundPlus} label={t('members.invite')} onPress={() => setDialog('invite')} />
      {dialog === 'invite' ? (
        <InviteDialog
          onClose={close}
          onIssued={(issued) => {
            setDialog({ ...issued, purpose: 'invitation' });
            void reload();
          }}
        />
      ) : (
        dialog && <IssuedCodeDialog issued={dialog} onClose={close} />
      )}
    </>
  );
}
