import type { Handlers } from './handler';

export const syncController: Handlers = {
  sync: ({ user, body }, { sync }) => sync.exchange(user, body),
  renumber: ({ user, id, body }, { records }) => records.renumber(user.orgId, id, body),
};
