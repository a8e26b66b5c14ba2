import { LIMITS, tombstoneOf } from '@art-inventory/core';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { TooManyPhotos } from '@/database/actions/photoFiles';
import { closeBurst, closeImport, cutOrJoin, regroup } from '@/database/actions/trays';
import { countLoosePhotos, photosIn, splitIntoLots, unfinishedTrays } from '@/database/queries/trays';
import { writeSetting } from '@/database/settings';
import { syncAll } from '../support/device';
import { IntakeBench, picked } from '../support/intakeBench';
import { twoDevices } from '../support/twoDevices';

const office = twoDevices();
let bench, marie, burst, selection;
beforeEach(() => {
  marie = office.marie;
  bench = new IntakeBench(marie);
  burst = { kind: 'burst', ownerId: office.estate };
  selection = { kind: 'import', ownerId: office.estate };
});
afterEach(() => bench.stop());

const files = (count) => Array.from({ length: count }, (_, index) => picked(`${index + 1}.jpg`));
const shoot = (file) => bench.intake.keepShot(burst, async () => file);
const done = () => marie.write((tx) => closeBurst(tx, office.estate, 'EUR'));
const create = (mode) => marie.write((tx) => closeImport(tx, office.estate, mode, 'EUR'));
const waiting = () => marie.read((tx) => photosIn(tx, selection));
const proposal = async () =>
  splitIntoLots(await waiting()).map((lot) => lot.map(({ name }) => name).join(' '));

describe('a burst', () => {
  test('becomes a lot before its shots are reduced, then uploads and is drafted', async () => {
    bench.holdDecoder();
    await marie.write((tx) => writeSetting(tx, `room:${office.estate}`, 'Salon'));
    await shoot('front');
    await shoot('mark');
    const { id } = await done();
    expect((await marie.photosOf(id)).map(({ uploadState }) => uploadState)).toEqual([
      'reducing',
      'reducing',
    ]);

    marie.goOnline();
    bench.freeDecoder();
    await bench.until(async () => {
      expect(await marie.lot(id)).toMatchObject({ lotNumber: 1, room: 'Salon', aiState: 'done' });
      expect(await marie.photosOf(id)).toMatchObject(Array(2).fill({ uploadState: 'done', width: 2048 }));
    });
    expect(bench.copies()).toEqual({ full: 2, thumbnail: 2, original: 0 });
  });

  test('survives a kill, with the number that was shown', async () => {
    bench.holdDecoder();
    await shoot('front');
    await bench.kill();
    await marie.makeLots(office.estate, 1);
    expect(await marie.read((tx) => unfinishedTrays(tx, office.estate))).toEqual([{ ...burst, count: 1 }]);
    expect(await marie.lot((await done()).id)).toMatchObject({ lotNumber: 2, relabelFrom: 1 });
    await bench.untilCopies({ full: 1, thumbnail: 1, original: 0 });
  });

  test('takes no shot past the cap', async () => {
    for (let shot = 0; shot < LIMITS.photosPerLot; shot++) await shoot('view');
    await expect(shoot('view')).rejects.toThrow(TooManyPhotos);
    await bench.untilCopies({ full: 30, thumbnail: 30, original: 0 });
  });

  test('keeps no trace of a shot that the camera failed to take', async () => {
    await expect(bench.intake.keepShot(burst, () => Promise.reject(new Error('Busy')))).rejects.toThrow(
      'Busy',
    );
    expect(await done()).toBeUndefined();
    expect(bench.notices).toEqual([]);
  });

  test('goes ahead of a large import', async () => {
    bench.holdDecoder();
    await bench.intake.admit(selection, files(20));
    await shoot('shot');
    bench.freeDecoder();
    await bench.untilCopies({ full: 21, thumbnail: 21, original: 0 });
    expect(bench.decoded.indexOf('shot')).toBeLessThanOrEqual(2);
  });
});

describe('an import', () => {
  test('keeps its cuts and joins across a kill, and makes those lots', async () => {
    await bench.intake.admit(
      selection,
      ['2_1.jpg', '1_2.jpg', '1_1.jpg', '1_3.jpg', '3_1.jpg'].map((name) => picked(name)),
    );
    expect(await proposal()).toEqual(['1_1.jpg 1_2.jpg 1_3.jpg', '2_1.jpg', '3_1.jpg']);
    const photos = await waiting();
    expect(cutOrJoin(photos, photos[0].id)).toBeUndefined();
    for (const index of [1, 4]) {
      const change = cutOrJoin(await waiting(), photos[index].id);
      await marie.write((tx) => regroup(tx, change));
    }
    await bench.intake.copied(selection);
    await bench.kill();
    expect(await proposal()).toEqual(['1_1.jpg', '1_2.jpg 1_3.jpg', '2_1.jpg 3_1.jpg']);

    const lots = await create('split');
    expect((await marie.photosOf(lots[2].id)).map(({ id }) => id)).toEqual([photos[3].id, photos[4].id]);
    expect(await marie.read(countLoosePhotos)).toBe(0);
  });

  test('killed at the 17th of 30 files keeps 16, decodes two at a time and names the rest', async () => {
    bench.holdDecoder();
    bench.beforeKeeping = (file) => file === '17.jpg' && new Promise(() => {});
    await bench.intake.admit(selection, files(30));
    await bench.untilCopies({ full: 0, thumbnail: 0, original: 16 });
    await bench.kill();
    await bench.untilCopies({ full: 16, thumbnail: 16, original: 0 });
    expect(await create('each')).toHaveLength(16);
    expect(bench.mostAtOnce).toBe(2);
    expect(bench.notices).toEqual([
      {
        kind: 'not_copied',
        names: files(30)
          .slice(16)
          .map(({ name }) => name),
      },
    ]);
  });

  test('adds four of five files and names the unreadable one, leaving no empty lot', async () => {
    bench.holdDecoder();
    await bench.intake.admit(selection, [...files(4), picked('broken.jpg')]);
    await bench.intake.copied(selection);
    await create('each');
    bench.freeDecoder();
    await bench.until(() => expect(bench.notices).toEqual([{ kind: 'unreadable', names: ['broken.jpg'] }]));
    expect(await marie.numbersIn(office.estate)).toEqual([1, 2, 3, 4]);
    await bench.untilCopies({ full: 4, thumbnail: 4, original: 0 });
  });

  test('turns away at once what is no picture, or too large to decode', async () => {
    await bench.intake.admit(selection, [
      picked('deed.pdf', { fingerprint: undefined }),
      picked('huge.jpg', { pixels: 2e8 }),
    ]);
    expect(bench.notices).toEqual([
      { kind: 'unreadable', names: ['deed.pdf'] },
      { kind: 'too_large', names: ['huge.jpg'] },
    ]);
    expect(bench.released).toEqual(['deed.pdf', 'huge.jpg']);
    expect(await waiting()).toEqual([]);
  });

  test('points out a photo that another device already put in the inventory', async () => {
    const paul = new IntakeBench(office.paul);
    await paul.intake.admit(selection, files(2));
    await paul.intake.copied(selection);
    await office.paul.write((tx) => closeImport(tx, office.estate, 'each', 'EUR'));
    await syncAll(office.paul, marie);
    await paul.stop();
    await bench.intake.admit(selection, [picked('2.jpg'), picked('9.jpg')]);
    expect((await waiting()).map(({ alreadyInLot }) => alreadyInLot)).toEqual([2, null]);
  });

  test('fills an existing lot in order, up to the cap', async () => {
    const [lotId] = await marie.makeLots(office.estate, 1, { photos: 27 });
    const tray = { kind: 'lot', ownerId: lotId };
    const ids = await bench.intake.admit(tray, files(5));
    await bench.intake.copied(tray);
    expect((await marie.photosOf(lotId)).slice(27).map(({ id }) => id)).toEqual(ids);
    expect(bench.notices).toEqual([{ kind: 'over_cap', count: 2 }]);
  });

  test('is recovered once when Android kills the app behind the picker', async () => {
    await bench.intake.pick(selection);
    bench.pendingPick = files(2);
    await bench.kill();
    await bench.untilCopies({ full: 2, thumbnail: 2, original: 0 });
    await bench.kill();
    expect(await waiting()).toHaveLength(2);
    expect(bench.notices).toEqual([{ kind: 'recovered', tray: selection, count: 2 }]);
    expect(await marie.numbersIn(office.estate)).toEqual([]);
  });

  test('names what a full disk refused, and keeps the rest', async () => {
    bench.beforeKeeping = (file) => file === '3.jpg' && Promise.reject(new Error('ENOSPC'));
    await bench.intake.admit(selection, files(4));
    await bench.intake.copied(selection);
    expect(await proposal()).toEqual(['1.jpg', '2.jpg', '4.jpg']);
    expect(bench.notices).toMatchObject([{ kind: 'device_error' }, { kind: 'not_copied', names: ['3.jpg'] }]);
  });

  test('keeps a photo whose decoder cannot start, and goes on with the others', async () => {
    await bench.intake.admit(selection, [picked('0.heic'), ...files(3)]);
    await bench.untilCopies({ full: 3, thumbnail: 3, original: 1 });
    expect(bench.notices).toEqual([{ kind: 'postponed' }]);
    bench.readsHeic = true;
    await bench.kill();
    await bench.untilCopies({ full: 4, thumbnail: 4, original: 0 });
  });

  test('gives up a picture that kills the app each time', async () => {
    bench.holdDecoder();
    await bench.intake.admit(selection, [picked('fatal.jpg')]);
    for (const attempts of [1, 2, 3]) {
      await bench.until(() => expect(bench.decoded).toHaveLength(attempts));
      await bench.kill({ holdDecoder: true });
    }
    await bench.until(() => expect(bench.notices).toEqual([{ kind: 'unreadable', names: ['fatal.jpg'] }]));
  });
});

describe('no file is left behind by', () => {
  const NONE = { full: 0, thumbnail: 0, original: 0 };

  test('a cancelled import, even in the middle of a reduction', async () => {
    bench.holdDecoder();
    const ids = await bench.intake.admit(selection, files(50));
    await bench.until(() => expect(bench.decoded).toHaveLength(2));
    await bench.intake.discard(ids);
    bench.freeDecoder();
    await bench.until(() => expect(bench.kept).toContain('reduced 1.jpg'));
    await bench.untilCopies(NONE);
    await bench.until(() => expect(bench.intake.progress).toEqual({ toCopy: 0, toReduce: 0, total: 0 }));
  });

  test('a kill between a shot and its row', async () => {
    await marie.shelf.keep('unlisted', 'original', 'shot');
    await bench.kill();
    await bench.untilCopies(NONE);
  });

  test('erasure on the server, of a photo or of its lot', async () => {
    await bench.intake.admit(selection, files(3));
    await bench.untilCopies({ full: 3, thumbnail: 3, original: 0 });
    const [first, second, kept] = await create('each');
    await marie.sync();
    const erased = [
      await marie.lot(first.id),
      (await marie.all('photo')).find(({ lotId }) => lotId === second.id),
    ];
    marie.link = async (send, name) => {
      const reply = await send();
      return name === 'sync'
        ? { ...reply, records: erased.map((record) => tombstoneOf(record, Date.now())) }
        : reply;
    };
    await marie.sync();
    await bench.untilCopies({ full: 1, thumbnail: 1, original: 0 });
    expect(await marie.shelf.has((await marie.photosOf(kept.id))[0].id, 'full')).toBe(true);
  });
});
