import sharp from 'sharp';
import { button } from './controls';
import { expect, test } from './fixtures';

test('a large photo is made smaller before it is sent, and stays upright', async ({ page, open }) => {
  const lying = sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'tan' } });
  const buffer = await lying.withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await open('product');
  const [chooser, upload] = [page.waitForEvent('filechooser'), page.waitForRequest('**/uploads')];
  await button(page, 'Add photo').click();
  await (await chooser).setFiles({ name: 'loaf.jpg', mimeType: 'image/jpeg', buffer });
  expect(await sharp((await upload).postDataBuffer()).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  await expect(button(page, 'Remove photo 1')).toBeVisible();
});
