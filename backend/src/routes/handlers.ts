import { accountsController } from '../controllers/accounts.controller';
import type { Handlers } from '../controllers/handler';
import { membersController } from '../controllers/members.controller';

export const HANDLERS: Handlers = {
  health: (_call, { health }) => health.report(),
  ...accountsController,
  ...membersController,
};
