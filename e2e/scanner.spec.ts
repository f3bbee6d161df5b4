import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { test as base, expect } from './fixtures';

const CODE = '4006381333931';
const BARS = '10100011010100111010111101111010001001011001101010100001010000101000010111010010000101100110101';

/** A browser whose camera sees one barcode. */
const test = base.extend({
  launchOptions: async ({ launchOptions }, use) => {
    const folder = mkdtempSync(join(tmpdir(), 'storefront-camera-'));
    const film = join(folder, 'barcode.mjpeg');
    const bars = [...BARS].map((bar, index) => `<rect x="${130 + index * 4}" y="140" width="${4 * Number(bar)}" height="200"/>`);
    const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">${bars.join('')}</svg>`;
    await sharp(Buffer.from(picture)).flatten({ background: 'white' }).jpeg().toFile(film);
    const args = ['--use-fake-ui-for-media-stream', '--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`];
    await use({ ...launchOptions, args });
    rmSync(folder, { recursive: true });
  },
});

test('the camera reads a barcode into the editor, and no other host is called', async ({ page, site, open }) => {
  const elsewhere = [];
  await page.route(
    url => url.origin !== site.url,
    route => (elsewhere.push(route.request().url()), route.abort())
  );
  await open('product');
  await page.getByRole('button', { name: 'Scan a barcode' }).click();
  await expect(page.getByRole('textbox', { name: 'Barcode' })).toHaveValue(CODE);
  await expect(page.locator('video')).toHaveCount(0);
  expect(elsewhere).toEqual([]);
});
