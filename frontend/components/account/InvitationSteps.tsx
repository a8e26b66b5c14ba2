import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Type } from '@/components/ui/Type';
import { AcceptForm } from './AcceptForm';
import { CodeForm, type Invitation } from './CodeForm';
import { Doorway } from './Doorway';

const TITLES = { join: 'title', first_admin: 'firstTitle', reset_password: 'resetTitle' } as const;
const INTROS = { join: 'intro', first_admin: 'firstIntro', reset_password: 'resetIntro' } as const;

/** A code, then the password. The same steps join an organisation, found one, or reset a password. */
export function InvitationSteps({ given, isReset }: { given: string; isReset: boolean }) {
  const { t } = useTranslation();
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const purpose = invitation?.purpose ?? (isReset ? 'reset_password' : 'join');
  const lead = invitation?.organisation ? (
    <View className="py-2">
      <Type variant="heading" tone="green">
        {invitation.organisation}
      </Type>
      <Type tone="muted">{invitation.email}</Type>
    </View>
  ) : (
    <Type tone="muted" className="py-2">
      {t(`account.invitation.${INTROS[purpose]}`)}
    </Type>
  );
  return (
    <Doorway
      title={t(`account.invitation.${TITLES[purpose]}`)}
      lead={lead}
      back={() => router.dismissTo('/sign-in')}
    >
      {invitation ? (
        <AcceptForm invitation={invitation} />
      ) : (
        <CodeForm
          label={t(isReset ? 'account.invitation.resetCode' : 'account.invitation.code')}
          given={given}
          onFound={setInvitation}
        />
      )}
    </Doorway>
  );
}
