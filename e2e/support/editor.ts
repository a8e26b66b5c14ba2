import type { Page } from '@playwright/test';
import type { Client } from '../../backend/test/support';
import { recordsOnServer, seedInventory, sendChanges, type SeedLot } from './seed';

export { button } from './capture';
export const box = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

export async function onServer(member: Client, id: string | undefined) {
  return (await recordsOnServer(member)).find((record) => record.id === id);
}

/** An inventory whose lots each hold a draft that nobody has reviewed. */
export async function seedDrafts(member: Client, lots: SeedLot[]) {
  const seeded = await seedInventory(member, { lots });
  const fields = {
    title: 'Walnut commode',
    description: 'A commode with three drawers.',
    category: 'furniture',
    alternatives: [{ title: 'Painted chest', description: 'A painted chest.', category: 'other' }],
    aiState: 'done',
    toReview: true,
  };
  await sendChanges(
    member,
    seeded.lotIds.map((recordId) => ({ kind: 'lot', recordId, source: 'draft', fields })),
  );
  return seeded;
}
