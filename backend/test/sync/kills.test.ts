import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { clientOf, createSite, startTestServer } from '../support';
import { startServerProcess } from '../support/serverProcess';

const KILLS = 30;

const creation = (kind, fields, more = {}) => ({
  id: randomUUID(),
  recordId: randomUUID(),
  kind,
  at: Date.now(),
  seen: 0,
  creates: true,
  fields,
  ...more,
});
const sync = (client, more) =>
  client.call('sync', { body: { device: 'a', sentAt: Date.now(), cursor: null, limit: 0, ...more } });

test(
  `nothing that the server acknowledged is missing after ${KILLS} kills`,
  { timeout: 900_000 },
  async () => {
    const site = await createSite();
    const first = await startTestServer({ site });
    const member = await first.member();
    const inventory = creation('inventory', { name: 'Estate A', date: '2027-01-06' });
    await sync(member, { changes: [inventory] });
    await first.close();

    const jpeg = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } })
      .jpeg()
      .toBuffer();
    const acknowledged = { records: [], files: [] };
    let lotNumber = 0;
    const sendLot = async (client) => {
      const lot = creation('lot', { inventoryId: inventory.recordId }, { lotNumber: ++lotNumber });
      const photo = creation('photo', { lotId: lot.recordId });
      expect((await sync(client, { changes: [lot, photo] })).refused).toEqual([]);
      acknowledged.records.push(lot.recordId, photo.recordId);
      await client.call('uploadPhoto', { id: photo.recordId, pictures: [jpeg] });
      acknowledged.files.push(photo.recordId);
    };

    for (let kill = 0; kill < KILLS; kill++) {
      const server = await startServerProcess(site.env);
      const client = clientOf(server.url, member.token);
      await sendLot(client);
      const writers = Promise.allSettled(
        [1, 2, 3].map(async () => {
          for (let count = 0; count < 1000; count++) await sendLot(client);
        }),
      );
      await sleep(20 + ((kill * 37) % 200));
      await server.kill();
      // Each was cut off mid-stream, and none was refused.
      expect((await writers).map(({ reason }) => reason?.name)).toEqual(Array(3).fill('TypeError'));
    }

    const last = await startTestServer({ site });
    const client = clientOf(last.url, member.token);
    const stored = new Map();
    for (let reply = { cursor: null, more: true }; reply.more;) {
      reply = await sync(client, { cursor: reply.cursor, limit: 2000 });
      for (const record of reply.records) stored.set(record.id, record);
    }
    expect(acknowledged.records.filter((id) => !stored.has(id))).toEqual([]);
    for (const id of acknowledged.files) {
      expect(stored.get(id).storagePath).not.toBeNull();
      expect(
        (
          await sharp(await client.call('downloadPhoto', { id }))
            .raw()
            .toBuffer()
        ).length,
      ).toBe(800 * 600 * 3);
    }
    await last.close();
    await site.remove();
  },
);
