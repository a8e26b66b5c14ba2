import { useCallback, useEffect, useState } from 'react';
import type { Answer, Api } from '@/api/client';
import { failureText } from '@/store/failureText';
import { showToast } from '@/store/notices';
import { useWorkspace } from './useWorkspace';

/** The organisation's members and open invitations, which only the server holds. */
export function useTeam() {
  const { api, profile } = useWorkspace();
  const [state, setState] = useState<{ team?: Answer<'team'>; failure?: string }>({});

  const reload = useCallback(
    () =>
      api.call('team').then(
        (team) => setState({ team }),
        (error: unknown) => setState(({ team }) => ({ team, failure: failureText(error) })),
      ),
    [api],
  );
  useEffect(() => void reload(), [reload]);

  /** Makes a change, says so if it is refused, and reads the team again. */
  async function change(call: (api: Api) => Promise<unknown>): Promise<void> {
    try {
      await call(api);
    } catch (error) {
      return showToast({ tone: 'error', message: failureText(error) });
    }
    await Promise.all([reload(), profile.refresh()]);
  }

  return { ...state, reload, change };
}

export type TeamChange = ReturnType<typeof useTeam>['change'];
