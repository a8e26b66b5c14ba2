import { DRAFTED_FIELDS, type Reading } from '@art-inventory/core';
import { useTranslation } from 'react-i18next';
import { chooseAlternative, personsFields, requestDrafts } from '@/database/actions/drafts';
import { useWorkspace } from '@/hooks/useWorkspace';
import { askToConfirm } from '@/store/notices';
import { useLotForm } from './form/formContext';

/** The ways to get another draft. None takes a person's text without asking. */
export function useRedraft() {
  const { t } = useTranslation();
  const { drafts } = useWorkspace();
  const form = useLotForm();

  const hasOwnText = () =>
    personsFields(form.lot).length > 0 || DRAFTED_FIELDS.some((field) => field in form.typing);
  const agreesToReplace = () =>
    askToConfirm({
      title: t('lots.draft.replace.title'),
      message: t('lots.draft.replace.message'),
      confirmLabel: t('lots.draft.replace.confirm'),
    });

  async function request(replace: boolean) {
    const { id } = form.lot;
    // Typing is saved first, so that it is still there if the draft fails.
    if (!(await form.save((tx) => requestDrafts(tx, [id], { replace })))) return;
    if (replace) form.discard(DRAFTED_FIELDS);
    drafts.hurry(id);
  }

  return {
    retry: () => request(false),
    async regenerate() {
      if (!hasOwnText()) await request(false);
      else if (await agreesToReplace()) await request(true);
    },
    async choose(reading: Reading) {
      if (hasOwnText() && !(await agreesToReplace())) return;
      if (await form.save((tx) => chooseAlternative(tx, form.lot.id, reading))) form.discard(DRAFTED_FIELDS);
    },
  };
}
