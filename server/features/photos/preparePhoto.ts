import { invalid } from '@storefront/core/rules/refusal';
import { PHOTO_SIDE } from '@storefront/core/rules/text/photoPaths';
import type { Tables } from '../../db/tables';

type Sizes = Pick<Tables['photos'], 'small' | 'large'>;

const SMALL_SIDE = 400;
const LONGEST_SIDE = 20_000;
/** Plain JPEG and PNG are decoded in strips. Other formats are held whole in memory, so their limit is lower. */
const MOST_MEGAPIXELS = { streamed: 65, heldWhole: 25 };
// Checked first, so that an upload never reaches the SVG, TIFF or HEIF readers.
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|GIF8|RIFF.{4}WEBP)/s;

async function resize(upload: Buffer): Promise<Sizes> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  const { width, height, format, isProgressive } = await sharp(upload, { limitInputPixels: false }).metadata();
  const most = MOST_MEGAPIXELS[(format === 'jpeg' || format === 'png') && !isProgressive ? 'streamed' : 'heldWhole'];
  if (width * height > most * 10 ** 6 || Math.max(width, height) > LONGEST_SIDE) {
    const limit = `Use one of at most ${most} megapixels and ${LONGEST_SIDE} pixels a side.`;
    throw invalid('photo_too_many_pixels', `That photo is ${width} by ${height} pixels. ${limit}`);
  }
  // sharp writes no metadata unless asked to, so the place and the camera are left behind.
  const fitted = (source: Buffer, side: number): Promise<Buffer> =>
    sharp(source, { autoOrient: true, failOn: 'error' })
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  const large = await fitted(upload, PHOTO_SIDE);
  return { large, small: await fitted(large, SMALL_SIDE) };
}

let lane: Promise<unknown> = Promise.resolve();

/** Turns an upload upright, in two sizes and without metadata. A process decodes one photo at a time, which bounds its memory. */
export async function preparePhoto(upload: unknown): Promise<Sizes> {
  if (!Buffer.isBuffer(upload) || !PHOTO_SIGNATURE.test(upload.toString('latin1', 0, 12))) {
    throw invalid('not_a_photo', 'That file is not a JPEG, PNG, WebP or GIF photo.');
  }
  const sizes = lane.then(() => resize(upload));
  lane = sizes.catch(() => {});
  return sizes.catch((error: NodeJS.ErrnoException) => {
    // Only sharp's errors about the file itself have no `code`. Pass on the rest: our refusals, and a failure to load sharp.
    throw error.code ? error : invalid('photo_damaged', 'That photo is damaged or incomplete.');
  });
}
