import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '@/components/ui/Field';
import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Type } from '@/components/ui/Type';
import { host } from '@/platform/host';
import { hostOf } from '@/utils/accountChecks';
import { VERBATIM } from './CredentialFields';

/** A quiet line naming the server, which opens into a field. A browser has only the server it came from. */
export function ServerField(field: Pick<FieldProps, 'error' | 'onChangeText'> & { value: string }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(field.value === '');
  if (host.isBrowser) return null;
  if (field.error && !editing) setEditing(true);
  if (editing) {
    return (
      <Field
        label={t('account.server.label')}
        hint={t('account.server.hint')}
        inputMode="url"
        {...VERBATIM}
        {...field}
      />
    );
  }
  return (
    <Tap
      accessibilityHint={t('account.server.change')}
      onPress={() => setEditing(true)}
      className="flex-row items-center gap-2"
    >
      <Glyph icon={Server} size={16} tone="muted" />
      <Type tone="muted" className="flex-1">
        {t('account.server.current', { host: hostOf(field.value) })}
      </Type>
      <Type variant="strong" tone="gold-text">
        {t('common.edit')}
      </Type>
    </Tap>
  );
}
