import type { Handlers } from './handler';

export const draftsController: Handlers = {
  draft: ({ user, body, pictures, signal }, { drafts }) =>
    drafts.draft({ ...body, photos: pictures, orgId: user.orgId, signal }),
};
