import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { blankRecord } from '@art-inventory/core';

const record = (kind, fields) => ({
  ...blankRecord(kind, { id: randomUUID(), ownerId: '', createdAt: 0 }),
  ...fields,
});

/** The records of an inventory. Each lot is given as its fields, with `photos` a list of theirs. */
export function estateOf(lotFields, inventoryFields = {}) {
  const inventory = record('inventory', { name: 'Estate A', date: '2027-03-12', ...inventoryFields });
  const photos = [];
  const lots = lotFields.map(({ photos: photoFields = [], ...fields }, index) => {
    const lot = record('lot', { inventoryId: inventory.id, lotNumber: index + 1, ...fields });
    const own = photoFields.map((photo) =>
      record('photo', { lotId: lot.id, width: 640, height: 480, ...photo }),
    );
    photos.push(...own);
    return { ...lot, photoOrder: own.map(({ id }) => id) };
  });
  return { inventory, lots, photos };
}

/** Puts the records straight into the member's organisation. */
export async function keepEstate(server, member, { inventory, lots, photos }) {
  await server.backend.services.records.rewriteRecords(member.user.orgId, async () => [
    inventory,
    ...lots,
    ...photos,
  ]);
}

export async function untilOver(member, { id }, onPoll = (_job) => undefined) {
  for (;;) {
    const job = await member.call('exportJob', { id });
    onPoll(job);
    if (job.state === 'done' || job.state === 'failed') return job;
    await sleep(40);
  }
}

export async function exported(member, body) {
  const job = await untilOver(member, await member.call('startExport', { body }));
  return member.call('exportFile', { id: job.id });
}
