import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Field, type FieldProps } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import type { CheckedForm } from '@/hooks/useCheckedForm';

/** For text that a keyboard must leave as it is typed. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function EmailField(props: Omit<FieldProps, 'label'>) {
  const { t } = useTranslation();
  return <Field label={t('account.email')} inputMode="email" autoComplete="email" {...VERBATIM} {...props} />;
}

export function SecretField(props: FieldProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!shown}
      autoComplete="current-password"
      {...VERBATIM}
      adornment={
        <IconButton
          icon={shown ? EyeOff : Eye}
          size={20}
          tone="muted"
          label={t(shown ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordFields({ form }: { form: CheckedForm<'password' | 'repeat'> }) {
  const { t } = useTranslation();
  const repeat = useRef<TextInput>(null);
  return (
    <>
      <SecretField
        label={t('account.newPassword')}
        hint={t('account.passwordHint')}
        autoComplete="new-password"
        enterKeyHint="next"
        onSubmitEditing={() => repeat.current?.focus()}
        {...form.field('password')}
      />
      <SecretField
        ref={repeat}
        label={t('account.repeatPassword')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('repeat')}
      />
    </>
  );
}
