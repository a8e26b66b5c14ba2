import { maxLengthOf, type NumberField, type WordsField } from '@art-inventory/core';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '@/components/ui/Field';
import { DraftMark } from './DraftMark';
import { useFormValue, useLotForm } from './formContext';

export interface LotFieldProps extends Omit<FieldProps, 'label'> {
  field: WordsField | NumberField;
  /** Where the return key leads. */
  next?: NumberField;
}

export function LotField({ field, next, ...props }: LotFieldProps) {
  const { t } = useTranslation();
  const form = useLotForm();
  const text = useFormValue(() => form.textOf(field));
  const problem = useFormValue(({ problems }) => problems[field]);

  function message() {
    if (problem === 'too_long') return t('lots.tooLong', { max: maxLengthOf(field as WordsField) });
    if (problem === 'high_below_low') return t('lots.highBelowLow');
    return problem && t(`typing.${problem}`);
  }

  return (
    <Field
      ref={(input) => void form.inputs.set(field, input)}
      label={t(`lots.fields.${field}`)}
      mark={<DraftMark field={field} />}
      value={text}
      error={message()}
      onChangeText={(typed) => form.type(field, typed)}
      onFocus={() => form.enter(field)}
      autoComplete="off"
      {...(next && {
        returnKeyType: 'next',
        blurOnSubmit: false,
        onSubmitEditing: () => form.inputs.get(next)?.focus(),
      })}
      {...props}
    />
  );
}
