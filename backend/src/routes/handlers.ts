import { accountsController } from '../controllers/accounts.controller';
import { draftsController } from '../controllers/drafts.controller';
import { exportsController } from '../controllers/exports.controller';
import type { Handlers } from '../controllers/handler';
import { membersController } from '../controllers/members.controller';
import { photosController } from '../controllers/photos.controller';
import { syncController } from '../controllers/sync.controller';

export const HANDLERS: Handlers = {
  health: (_call, { health }) => health.report(),
  ...accountsController,
  ...draftsController,
  ...exportsController,
  ...membersController,
  ...photosController,
  ...syncController,
};
