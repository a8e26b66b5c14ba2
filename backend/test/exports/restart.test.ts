import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { exportJobs } from '../../src/models/schema';
import { exportKey } from '../../src/storage/keys';
import { clientOf, createSite, startTestServer } from '../support';
import { startServerProcess } from '../support/serverProcess';
import { estateOf, keepEstate, untilOver } from './estate';
import { sheetsOf } from './readBack';

test('exports that were queued or running when the server was killed are finished by the next one', async () => {
  const site = await createSite();
  onTestFinished(() => site.remove());
  const first = await startTestServer({ site, env: { RUN_JOBS: 'false' } });
  const member = await first.member();
  const estate = estateOf(Array(300).fill({ title: 'Vase' }));
  await keepEstate(first, member, estate);
  const start = () =>
    member.call('startExport', { body: { inventoryId: estate.inventory.id, format: 'xlsx' } });
  const jobs = [await start(), await start(), await start()];
  expect(jobs[0]).toMatchObject({ state: 'queued', progress: 0, fileUrl: null });
  expect(await member.refusal('exportFile', jobs[0])).toMatchObject({ status: 404 });
  const doomed = await start();
  await first.backend.database.unscoped
    .update(exportJobs)
    .set({ attempt: 3 })
    .where(eq(exportJobs.id, doomed.id));
  await first.close();

  const killed = await startServerProcess(site.env);
  const stateOf = async (job) => (await clientOf(killed.url, member.token).call('exportJob', job)).state;
  await expect.poll(() => stateOf(jobs[0]), { timeout: 60_000 }).not.toBe('queued');
  await killed.kill();

  const last = await startTestServer({ site });
  try {
    // Spares the test the ten seconds of silence.
    await last.backend.database.unscoped.update(exportJobs).set({ heardAt: new Date(0) });
    const client = clientOf(last.url, member.token);
    for (const job of jobs) {
      expect(await untilOver(client, job)).toMatchObject({ state: 'done' });
      expect((await sheetsOf(await client.call('exportFile', job))).Lots).toHaveLength(301);
    }
    expect(await untilOver(client, doomed)).toMatchObject({ state: 'failed', error: 'internal' });
    const keys = [];
    for await (const key of last.backend.files.list(exportKey(member.user.orgId, ''))) keys.push(key);
    expect(keys).toHaveLength(jobs.length);
  } finally {
    await last.close();
  }
});
