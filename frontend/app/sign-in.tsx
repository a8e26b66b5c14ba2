import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Doorway } from '@/components/account/Doorway';
import { SignInForm } from '@/components/account/SignInForm';
import { Button } from '@/components/ui/Button';

export default function SignInScreen() {
  const { t } = useTranslation();
  return (
    <Doorway
      title={t('account.welcome')}
      lead={
        <Button
          look="link"
          label={t('account.haveCode')}
          onPress={() => router.push('/invitation')}
          className="self-start"
        />
      }
    >
      <SignInForm />
    </Doorway>
  );
}
