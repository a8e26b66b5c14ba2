import { afterAll } from 'vitest';
import { startTestServer } from '.';

/** A server for one vitest file, closed after it. */
export async function serverForFile(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
