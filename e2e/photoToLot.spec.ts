import sharp from 'sharp';
import { modelMissing } from '../backend/test/drafting/realModel';
import { drawnVase, expect, seedInventory, test } from './support';
import { button, shoot } from './support/capture';
import { hasSamplePhotos, SAMPLE_PHOTOS } from './support/variants';

test.use({ realModel: true });
test.skip(!!modelMissing, modelMissing);

const SUBJECTS = [
  { kind: 'a drawn vase', picture: drawnVase, title: /vase/i, category: /Ceramics/ },
  {
    kind: 'a real table',
    // The fake camera shows black for a picture with an odd side.
    picture: () =>
      sharp(`${SAMPLE_PHOTOS}objects/0003.jpg`)
        .resize(1280, 960, { fit: 'contain', background: 'white' })
        .toBuffer(),
    title: /table|stand/i,
    category: /Furniture/,
    isSample: true,
  },
];

for (const { kind, picture, title, category, isSample } of SUBJECTS) {
  test(`check 4: two shots of ${kind} make lot 1, drafted by the real model`, async ({
    newDevice,
    member,
  }) => {
    test.skip(!!isSample && !hasSamplePhotos, 'No sample photos lie beside this checkout.');
    await expect.poll(async () => (await member.call('health')).draft, { timeout: 150_000 }).toBe('ready');
    const { id } = await seedInventory(member);
    const { page } = await newDevice({ camera: await picture() });
    await page.goto(`/inventories/${id}`);
    await button(page, 'Camera').click();
    await shoot(page, 2);
    await button(page, 'Done').click();

    // The app itself fails a draft at ten seconds, so a filled title is one that came in time.
    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(title);
    await expect(page.getByRole('textbox', { name: 'Description' })).not.toHaveValue('');
    await expect(button(page, /^Category/)).toHaveAccessibleName(category);
    for (const field of ['title', 'description', 'category'])
      await expect(page.getByTestId(`draft-mark-${field}`)).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Lot 1' })).toBeVisible();
    await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  });
}
