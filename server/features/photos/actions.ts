import { randomUUID } from 'node:crypto';
import { photoIdIn, photoPath } from '@storefront/core/rules/text/photoPaths';
import { invalidField } from '@storefront/core/rules/refusal';
import { DAY, later } from '@storefront/core/rules/time/durations';
import type { JobHandler } from '../../store/outbox/jobs';
import { insertRow, rowsOf } from '../../store/records';
import { writeStore, type StoreTx } from '../../store/storeWriter';
import type { Tables } from '../../db/tables';

/** These photos are removed in a day, unless a product names them by then. */
export function releasePhotos(tx: StoreTx, paths: string[]): void {
  for (const path of paths) tx.enqueue('unusedPhoto', { path }, later(tx.now, DAY));
}

/** Returns the photo's path. */
export async function storePhoto(tx: StoreTx, sizes: Pick<Tables['photos'], 'small' | 'large'>): Promise<string> {
  // Random, unlike other ids, because anyone who knows it can fetch the photo.
  const id = randomUUID();
  await insertRow(tx, 'photos', { id, ...sizes });
  releasePhotos(tx, [photoPath(id)]);
  return photoPath(id);
}

/** The paths of photos named by their addresses. Each must be one of this store's uploads. */
export async function ownPhotoPaths(tx: StoreTx, urls: string[]): Promise<string[]> {
  const paths = [];
  for (const url of urls) {
    const id = photoIdIn(url);
    const photo = id && (await rowsOf(tx, 'photos', { id }).select('id').executeTakeFirst());
    if (!photo) throw invalidField('photos', 'A photo is not one of this store’s uploads. Remove it and upload it again.');
    paths.push(photoPath(photo.id));
  }
  return paths;
}

export const removeUnusedPhoto: JobHandler<'unusedPhoto'> = (backend, storeId, { path }) =>
  writeStore(backend, storeId, async tx => {
    const id = photoIdIn(path) ?? '';
    const user = await rowsOf(tx, 'products', { deleted: 0 }).select('id').where('photos', 'like', `%${path}%`).executeTakeFirst();
    if (!user) await tx.db.deleteFrom('photos').where('id', '=', id).execute();
  });
