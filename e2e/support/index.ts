import type { Locale } from '@art-inventory/core';
import { test as base, expect } from '@playwright/test';
import { startDraftEngine } from '../../backend/src/vision/runtime/draftEngine';
import type { TestMember, TestServer } from '../../backend/test/support';
import { openDevice, PHONE, type Device, type DeviceOptions } from './device';
import { startAppServer } from './server';

export { expectUsable } from './checks';
export { DESK, PHONE, SMALL_PHONE } from './device';
export { drawnVase } from './pictures';
export { recordsOnServer, seedInventory, sendChanges } from './seed';
export { expect };

interface Fixtures {
  /** Options, for `test.use`. */
  language: Locale;
  signedIn: boolean;
  deviceOptions: Partial<DeviceOptions>;
  /** An admin of a new organisation. */
  member: TestMember;
  /** Opens a device of `member`, unless the options say otherwise. A fault on it fails the test. */
  newDevice(options?: Partial<DeviceOptions>): Promise<Device>;
  /** The device that `page` and `context` belong to. Its page is blank until the test goes somewhere. */
  device: Device;
}

export const test = base.extend<Fixtures, { realModel: boolean; server: TestServer }>({
  language: ['en', { option: true }],
  signedIn: [true, { option: true }],
  deviceOptions: [{}, { option: true }],
  viewport: PHONE,
  realModel: [false, { option: true, scope: 'worker' }],
  server: [
    async ({ realModel }, use) => {
      const server = await startAppServer(realModel ? { draftEngine: startDraftEngine({}) } : {});
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  member: async ({ server, language }, use) => use(await server.member({ locale: language })),
  newDevice: async ({ server, member, language, viewport }, use, info) => {
    server.drafts.behaviour = 'answer';
    const devices: Device[] = [];
    await use(async (options) => {
      const device = await openDevice({
        url: server.url,
        member,
        locale: language,
        viewport: viewport ?? PHONE,
        ...options,
      });
      device.context.setDefaultTimeout(30_000);
      devices.push(device);
      return device;
    });
    for (const [index, device] of devices.entries()) {
      if (info.status !== info.expectedStatus) {
        await device.page.screenshot({ path: info.outputPath(`device-${index + 1}.png`) }).catch(() => {});
      }
      await device.close();
    }
    expect(devices.flatMap((device) => device.faults)).toEqual([]);
  },
  device: async ({ newDevice, signedIn, deviceOptions }, use) =>
    use(await newDevice({ ...(!signedIn && { member: undefined }), ...deviceOptions })),
  context: ({ device }, use) => use(device.context),
  page: ({ device }, use) => use(device.page),
});
