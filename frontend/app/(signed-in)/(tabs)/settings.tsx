import { router, useFocusEffect } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountBanner } from '@/components/settings/AccountBanner';
import { PasswordDialog } from '@/components/settings/PasswordDialog';
import { PreferencesPanel } from '@/components/settings/PreferencesPanel';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { SyncPanel } from '@/components/settings/SyncPanel';
import { FormBody } from '@/components/ui/FormBody';
import { Page } from '@/components/ui/Page';
import { Type } from '@/components/ui/Type';
import { useAppState } from '@/hooks/useAppState';
import { useManagesMembers } from '@/hooks/useManagesMembers';
import { useWorkspace } from '@/hooks/useWorkspace';
import { hostOf } from '@/utils/accountChecks';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { profile } = useWorkspace();
  const { user, serverUrl } = useAppState(({ session }) => session);
  const managesMembers = useManagesMembers();
  const [changingPassword, setChangingPassword] = useState(false);
  useFocusEffect(useCallback(() => void profile.refresh(), [profile]));
  return (
    <Page title={t('settings.title')}>
      <FormBody>
        {user && <AccountBanner user={user} />}
        <SyncPanel />
        <PreferencesPanel />
        {managesMembers && (
          <SettingsRow icon={UsersRound} label={t('members.title')} onPress={() => router.push('/members')} />
        )}
        <SettingsRow
          icon={KeyRound}
          label={t('settings.password.change')}
          onPress={() => setChangingPassword(true)}
        />
        <SignOutRow />
        <Type variant="meta" tone="muted" className="text-center">
          {t('account.server.current', { host: hostOf(serverUrl) })}
        </Type>
      </FormBody>
      {changingPassword && <PasswordDialog onClose={() => setChangingPassword(false)} />}
    </Page>
  );
}
