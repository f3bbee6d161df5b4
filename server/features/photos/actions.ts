import { randomUUID } from 'node:crypto';
import { photoIdIn, photoPath } from '@storefront/core/rules/text/photoPaths';
import { invalidField } from '@storefront/core/rules/refusal';
import { DAY, later } from '@storefront/core/rules/time/durations';
import type { JobHandler } from '../../store/outbox/jobs';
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
  await tx.db
    .insertInto('photos')
    .values({ id, storeId: tx.storeId, ...sizes })
    .execute();
  releasePhotos(tx, [photoPath(id)]);
  return photoPath(id);
}

/** The paths of photos named by their addresses. Each must be one of this store's uploads. */
export async function ownPhotoPaths({ db, storeId }: StoreTx, urls: string[]): Promise<string[]> {
  const paths = [];
  for (const url of urls) {
    const id = photoIdIn(url);
    const photo = id && (await db.selectFrom('photos').select('id').where('id', '=', id).where('storeId', '=', storeId).executeTakeFirst());
    if (!photo) throw invalidField('photos', 'A photo is not one of this store’s uploads. Remove it and upload it again.');
    paths.push(photoPath(photo.id));
  }
  return paths;
}

export const removeUnusedPhoto: JobHandler<'unusedPhoto'> = (backend, storeId, { path }) =>
  writeStore(backend, storeId, async ({ db }) => {
    const user = await db
      .selectFrom('products')
      .select('id')
      .where('storeId', '=', storeId)
      .where('deleted', '=', 0)
      .where('photos', 'like', `%${path}%`)
      .executeTakeFirst();
    if (!user)
      await db
        .deleteFrom('photos')
        .where('id', '=', photoIdIn(path) ?? '')
        .execute();
  });
