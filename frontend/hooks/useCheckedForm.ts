import { useRef, useState } from 'react';
import { CallFailure, type FailureCode } from '@/api/failure';
import { failureText } from '@/store/failureText';

type Problems<Name extends string> = Partial<Record<Name, string | undefined>>;

interface FormRules<Name extends string> {
  initial: Record<Name, string>;
  /** The message for each field that is not fit to send. */
  check(values: Record<Name, string>): Problems<Name>;
  send(values: Record<Name, string>): Promise<void>;
  /** The field beside which a refusal of the server belongs. */
  blame?: Partial<Record<FailureCode, NoInfer<Name>>>;
}

/** A short form that is checked, then sent to the server. Nothing typed is cleared by a failure. */
export function useCheckedForm<Name extends string>({ initial, check, send, blame }: FormRules<Name>) {
  const [values, setValues] = useState(initial);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const [busy, setBusy] = useState(false);
  const sending = useRef(false);

  const problems: Problems<Name> = tried ? check(values) : {};
  const blamed = failure?.error instanceof CallFailure ? blame?.[failure.error.code] : undefined;
  const refusal = failure ? failureText(failure.error) : undefined;

  async function submit() {
    if (sending.current) return;
    setTried(true);
    setFailure(null);
    if (Object.values(check(values)).some(Boolean)) return;
    sending.current = true;
    setBusy(true);
    await send(values).catch((error: unknown) => setFailure({ error }));
    sending.current = false;
    setBusy(false);
  }

  return {
    busy,
    values,
    /** A failure that belongs to no field. */
    refusal: blamed ? undefined : refusal,
    submit: () => void submit(),
    field: (name: Name) => ({
      value: values[name],
      error: name === blamed ? refusal : problems[name],
      onChangeText(text: string) {
        setValues((before) => ({ ...before, [name]: text }));
        setFailure(null);
      },
    }),
  };
}

export type CheckedForm<Name extends string> = Pick<
  ReturnType<typeof useCheckedForm<Name>>,
  'field' | 'submit'
>;
