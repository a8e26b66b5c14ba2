import type { Handlers } from './handler';

export const photosController: Handlers = {
  uploadPhoto: async ({ user, id, pictures: [picture] }, { photos }) => ({
    storagePath: await photos.store(user.orgId, id, picture),
  }),

  downloadPhoto: async ({ user, id, query }, { photos }) => ({
    ...(await photos.open(user.orgId, id, query.size)),
    contentType: 'image/jpeg',
  }),
};
