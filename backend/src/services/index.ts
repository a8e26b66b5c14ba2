import { createAccountService } from './accounts.service';
import { createDraftService } from './drafts.service';
import { createExportService } from './exports.service';
import type { Foundation } from './foundation';
import { createHealthService } from './health.service';
import { createInvitationService } from './invitations.service';
import { createLimitService } from './limits.service';
import { createMemberService } from './members.service';
import { createOperatorService } from './operator.service';
import { createPhotoService } from './photos.service';
import { createPrivacyService } from './privacy.service';
import { createPurgeService } from './purge.service';
import { createRecordService } from './records.service';
import { createSessionService } from './sessions.service';
import { createSyncService } from './sync.service';

export async function createServices(foundation: Foundation) {
  const sessions = await createSessionService(foundation);
  const records = createRecordService(foundation);
  const photos = createPhotoService(foundation, records);
  const purge = createPurgeService(foundation, records, photos);
  return {
    sessions,
    records,
    sync: createSyncService(foundation, records),
    photos,
    purge,
    privacy: createPrivacyService(foundation, purge),
    exports: createExportService(foundation),
    health: createHealthService(foundation),
    drafts: createDraftService(foundation),
    limits: createLimitService(foundation),
    accounts: createAccountService(foundation, sessions),
    invitations: createInvitationService(foundation, sessions),
    members: createMemberService(foundation),
    operator: createOperatorService(foundation),
  };
}
export type Services = Awaited<ReturnType<typeof createServices>>;

/** Has this process take its share of the background jobs. */
export async function startWorking(services: Services): Promise<void> {
  for (const service of Object.values<object>(services)) {
    if ('startWorking' in service && typeof service.startWorking === 'function') await service.startWorking();
  }
}
