import { PHOTO_SIDE } from '@storefront/core/rules/text/photoPaths';
import type { ImagePickerAsset } from 'expo-image-picker';

/** A file that the browser could not read has no size. It is sent as it is, for the server to judge. */
export async function photoBytes({ file, width, height }: ImagePickerAsset): Promise<ArrayBuffer> {
  if (!file) return new ArrayBuffer(0);
  const scale = PHOTO_SIDE / Math.max(width, height);
  if (scale >= 1) return file.arrayBuffer();

  const canvas = new OffscreenCanvas(Math.round(width * scale) || 1, Math.round(height * scale) || 1);
  const image = await createImageBitmap(file);
  const pen = Object.assign(canvas.getContext('2d') as OffscreenCanvasRenderingContext2D, { imageSmoothingQuality: 'high' });
  pen.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return (await canvas.convertToBlob({ type: file.type, quality: 0.9 })).arrayBuffer();
}
