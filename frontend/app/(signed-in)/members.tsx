import { Redirect } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TeamList } from '@/components/settings/TeamList';
import { Page } from '@/components/ui/Page';
import { useAppState } from '@/hooks/useAppState';
import { useManagesMembers } from '@/hooks/useManagesMembers';

export default function MembersScreen() {
  const { t } = useTranslation();
  const organisation = useAppState(({ session }) => session.user?.orgName);
  if (!useManagesMembers()) return <Redirect href="/settings" />;
  return (
    <Page back title={t('members.title')} subtitle={organisation}>
      <TeamList />
    </Page>
  );
}
