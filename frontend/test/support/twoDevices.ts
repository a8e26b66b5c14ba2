import { afterEach, beforeEach } from 'vitest';
import { createApi } from '@/api/client';
import { createLots } from '@/database/actions/lots';
import { Device, syncAll } from './device';
import { MemoryServer } from './memoryServer';

/** Before each test: Marie's and Paul's devices, sharing one empty inventory. */
export function twoDevices() {
  const office = {
    /** Makes one lot from each set of fields, on Marie's device, and returns their ids. */
    async catalogue(lots, inventoryId = office.estate) {
      const made = lots.map((fields) => ({ photos: [], fields: { currency: 'EUR', ...fields } }));
      return (await office.marie.write((tx) => createLots(tx, inventoryId, made))).map(({ id }) => id);
    },
  };
  beforeEach(async () => {
    const server = new MemoryServer();
    for (const name of ['marie', 'paul']) {
      const { token, user } = server.addUser(`${name}@example.fr`, 'long enough');
      const api = createApi({ serverUrl: 'http://localhost', token: () => token, adapter: server.adapter });
      office[name] = await Device.open(api, user.id);
    }
    office.estate = await office.marie.createInventory();
    await syncAll(office.marie, office.paul);
  });
  afterEach(() => Promise.all([office.marie.close(), office.paul.close()]));
  return office;
}
