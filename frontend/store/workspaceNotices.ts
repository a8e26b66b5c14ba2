import { i18n } from '@/locales/i18n';
import type { WorkspaceNotice } from '@/sync/workspace';
import { showToast } from './notices';
import { showSaveFailure } from './saveFailure';

export function showWorkspaceNotice(notice: WorkspaceNotice): void {
  switch (notice.kind) {
    case 'drafts_failed':
      return showToast({
        tone: 'error',
        message: i18n.t('sync.draftsFailed', { count: notice.lotIds.length }),
      });
    case 'lots_renumbered':
      return showToast({ tone: 'error', message: i18n.t('sync.renumbered', { count: notice.count }) });
    case 'device_error':
      return showSaveFailure(notice.error);
  }
}
