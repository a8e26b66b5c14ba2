import { invitationLink } from '@art-inventory/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationSteps } from '@/components/account/InvitationSteps';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useAppState } from '@/hooks/useAppState';

export default function InvitationScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ '#'?: string; code?: string; server?: string; for?: string }>();
  const user = useAppState(({ session }) => (session.phase === 'signedIn' ? session.user : null));
  const [wasSignedIn] = useState(user !== null);

  if (user && !wasSignedIn) return <Redirect href="/" />;
  if (user) {
    return (
      <Page back>
        <EmptyState
          icon={UserRound}
          title={t('account.invitation.signedIn')}
          message={t('account.invitation.signedInHint', { email: user.email })}
        >
          <Button label={t('settings.title')} onPress={() => router.dismissTo('/settings')} />
        </EmptyState>
      </Page>
    );
  }
  const code = params.code ?? new URLSearchParams(params['#']).get('code') ?? '';
  const given = code && params.server ? invitationLink(params.server, code) : code;
  return <InvitationSteps key={given} given={given} isReset={params.for === 'reset'} />;
}
