import initSqlJs from 'sql.js';
import { v7 as newId } from 'uuid';
import { createInventory } from '@/database/actions/inventories';
import { createLots, editLots } from '@/database/actions/lots';
import { pendingInAll } from '@/database/queries/pending';
import { readLot } from '@/database/queries/lots';
import { readRecord, selectRecords } from '@/database/records';
import { startWorkspace } from '@/sync/workspace';
import { memoryShelf } from './memoryShelf';
import { memoryConnection } from './memorySqlite';

const sqlite = initSqlJs();

export const ESTATE = {
  name: 'Estate A',
  type: 'client',
  clientName: null,
  saleRef: null,
  location: null,
  date: '2027-01-06',
  notes: '',
};

/** A phone without its screens: the real store and engine, on SQLite in memory. */
export class Device {
  clockError = 0;
  notices = [];
  shelf = memoryShelf();
  /** Wraps each call, to lose or repeat it: `(send, name, options) => answer`. */
  link = (send) => send();
  jpeg = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);
  workspace;
  connection;

  constructor(
    readonly api,
    readonly userId,
  ) {}

  static async open(api, userId) {
    const device = new Device(api, userId);
    device.connection = memoryConnection(await sqlite);
    await device.restart();
    return device;
  }

  async restart() {
    await this.workspace?.close();
    this.workspace = await startWorkspace({
      connection: this.connection,
      shelf: this.shelf,
      api: {
        ...this.api,
        call: (name, options) => this.link(() => this.api.call(name, options), name, options),
      },
      userId: this.userId,
      locale: () => 'en',
      now: () => Date.now() + this.clockError,
      onNotice: (notice) => this.notices.push(notice),
    });
  }

  async close() {
    await this.workspace.close();
    await this.connection.closeAsync();
  }

  read = (work) => this.workspace.store.read(work);
  write = (work) => this.workspace.store.write(work);
  sync = () => this.workspace.sync.syncRecords();
  goOnline = (online = true) => this.workspace.sync.setConditions({ online });
  pending = () => this.read(pendingInAll);
  lot = (id) => this.read((tx) => readRecord(tx, 'lot', id));
  photosOf = async (id) => (await this.read((tx) => readLot(tx, id)))?.photos;
  all = (kind) => this.read((tx) => selectRecords(tx, 'kind = ? ORDER BY id', kind));
  edit = (id, fields) => this.write((tx) => editLots(tx, [id], fields));
  createInventory = (details = {}) => this.write((tx) => createInventory(tx, { ...ESTATE, ...details }));

  async shoot() {
    const id = newId();
    for (const size of ['full', 'thumbnail']) await this.shelf.save(id, size, this.jpeg);
    return { id, width: 640, height: 480, fingerprint: null };
  }

  /** Returns their ids. */
  async makeLots(inventoryId, count, { photos = 0, ...fields } = {}) {
    const lots = [];
    for (let made = 0; made < count; made++) {
      lots.push({
        fields: { currency: 'EUR', ...fields },
        photos: await Promise.all(Array.from({ length: photos }, () => this.shoot())),
      });
    }
    return (await this.write((tx) => createLots(tx, inventoryId, lots))).map(({ id }) => id);
  }

  async numbersIn(inventoryId) {
    const rows = await this.read((tx) =>
      tx.all('SELECT lot_number FROM lot_index WHERE inventory_id = ? ORDER BY 1', inventoryId),
    );
    return rows.map((row) => row.lot_number);
  }
}

/** Leaves all the devices level with each other. */
export async function syncAll(...devices) {
  for (const device of [...devices, ...devices]) await device.sync();
}
