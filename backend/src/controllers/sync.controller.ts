import { JsonText, type Handlers } from './handler';

export const syncController: Handlers = {
  sync: async ({ user, body }, { sync }) => new JsonText(await sync.exchange(user, body)),
  renumber: ({ user, id, body }, { records }) => records.renumber(user.orgId, id, body),
};
