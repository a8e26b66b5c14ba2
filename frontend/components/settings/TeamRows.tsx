import type { IssuedCode, Member, OpenInvitation, Role } from '@art-inventory/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import Shield from 'lucide-react-native/icons/shield';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Type } from '@/components/ui/Type';
import { useLocale } from '@/hooks/usePreferences';
import type { TeamChange } from '@/hooks/useTeam';
import { useWorkspace } from '@/hooks/useWorkspace';
import { askToConfirm } from '@/store/notices';
import { expiryText } from '@/utils/expiryText';
import { InitialDisc } from './InitialDisc';

function PersonRow(props: { name: string; detail: string; standing: Role; children: ReactNode }) {
  const { name, detail, standing, children } = props;
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 rounded-card border border-outline bg-page py-3 pl-4 pr-1">
      <InitialDisc name={name} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Type variant="card" numberOfLines={1} className="max-w-full">
            {name}
          </Type>
          <Badge tint={standing === 'admin' ? 'gold' : 'greenTint'} label={t(`settings.role.${standing}`)} />
        </View>
        <Type variant="meta" tone="muted" numberOfLines={2}>
          {detail}
        </Type>
      </View>
      {children}
    </View>
  );
}

interface MemberRowProps {
  member: Member;
  change: TeamChange;
  onReset: (issued: IssuedCode) => void;
}

export function MemberRow({ member: { id, email, displayName, role }, change, onReset }: MemberRowProps) {
  const { t } = useTranslation();
  const isSelf = useWorkspace().account.user.id === id;
  const roleAction = t(role === 'admin' ? 'members.makeMember' : 'members.makeAdmin');

  async function switchRole() {
    const question = {
      title: t('members.stepDownTitle'),
      message: t('members.stepDownMessage'),
      confirmLabel: roleAction,
    };
    if (isSelf && !(await askToConfirm(question))) return;
    await change((api) =>
      api.call('changeRole', { id, body: { role: role === 'admin' ? 'member' : 'admin' } }),
    );
  }

  async function remove() {
    const agreed = await askToConfirm({
      title: t('members.removeTitle', { email }),
      message: t('members.removeMessage'),
      confirmLabel: t('members.remove'),
      destructive: true,
    });
    if (agreed) await change((api) => api.call('removeMember', { id }));
  }

  const reset = () => change(async (api) => onReset(await api.call('resetPassword', { id })));

  return (
    <PersonRow
      name={isSelf ? t('members.you', { name: displayName }) : displayName}
      detail={email}
      standing={role}
    >
      <ActionMenu
        label={t('members.actionsFor', { email })}
        title={displayName}
        actions={[
          { icon: Shield, label: roleAction, onPress: () => void switchRole() },
          !isSelf && { icon: KeyRound, label: t('members.reset'), onPress: () => void reset() },
          { icon: UserRoundX, label: t('members.remove'), destructive: true, onPress: () => void remove() },
        ]}
      />
    </PersonRow>
  );
}

export function InvitationRow({ invitation, change }: { invitation: OpenInvitation; change: TeamChange }) {
  const { id, email, role, expiresAt } = invitation;
  const { t } = useTranslation();
  const locale = useLocale();

  async function revoke() {
    const agreed = await askToConfirm({
      title: t('members.revokeTitle'),
      message: t('members.revokeMessage', { email }),
      confirmLabel: t('members.revoke'),
      destructive: true,
    });
    if (agreed) await change((api) => api.call('revokeInvitation', { id }));
  }

  return (
    <PersonRow
      name={email}
      detail={t('members.expires', { date: expiryText(expiresAt, locale) })}
      standing={role}
    >
      <IconButton
        icon={X}
        tone="danger"
        label={t('members.revokeFor', { email })}
        onPress={() => void revoke()}
      />
    </PersonRow>
  );
}
