import { API_ROOT, ENDPOINTS, type ExportJob } from '@art-inventory/core';
import { EXPORT_MEDIA_TYPES } from '@art-inventory/core/catalogue';
import type { Services } from '../services';
import type { Handlers } from './handler';

function jobOf(row: Awaited<ReturnType<Services['exports']['find']>>): ExportJob {
  const { id, inventoryId, format, state, progress, fileName, error, createdAt } = row;
  const fileUrl = state === 'done' ? API_ROOT + ENDPOINTS.exportFile.path.replace('{id}', id) : null;
  return {
    id,
    inventoryId,
    format,
    state,
    progress,
    fileName,
    fileUrl,
    error,
    createdAt: createdAt.toISOString(),
  };
}

export const exportsController: Handlers = {
  startExport: async ({ user, body }, { exports }) => jobOf(await exports.start(user, body)),

  exportJob: async ({ user, id }, { exports }) => jobOf(await exports.find({ orgId: user.orgId, id })),

  async exportFile({ user, id }, { exports }) {
    const { format, ...file } = await exports.open({ orgId: user.orgId, id });
    return { ...file, contentType: EXPORT_MEDIA_TYPES[format] };
  },
};
