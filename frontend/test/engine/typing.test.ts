import { withText } from '@art-inventory/core';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { keepTyping } from '@/database/actions/typing';
import { readSetting, writeSetting } from '@/database/settings';
import { Device } from '../support/device';

const INCHES = { locale: 'en', unit: 'in', weightUnit: 'kg' };
let phone, inventoryId;

beforeEach(async () => {
  phone = await Device.open({}, 'marie');
  inventoryId = await phone.createInventory();
});
afterEach(() => phone.close());

test('typing left by a kill is saved at the next start, and what is unreadable is kept', async () => {
  const [id] = await phone.makeLots(inventoryId, 1);
  const lot = await phone.lot(id);
  const unfinished = withText(lot, {}, 'widthCm', '12 1/', INCHES);
  const typing = { ...withText(lot, unfinished, 'heightCm', '10', INCHES), title: 'Commode' };
  await phone.write((tx) => keepTyping(tx, id, typing));
  await phone.restart();
  expect(await phone.lot(id)).toMatchObject({ title: 'Commode', heightCm: 25.4, widthCm: null });
  expect(await phone.read((tx) => readSetting(tx, `typing:${id}`))).toEqual(unfinished);
});

test("an inventory form's typing is left alone", async () => {
  await phone.write((tx) => writeSetting(tx, `typing:${inventoryId}`, { name: 'Estate B' }));
  await phone.restart();
  expect(await phone.read((tx) => readSetting(tx, `typing:${inventoryId}`))).toEqual({ name: 'Estate B' });
});
