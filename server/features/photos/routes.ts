import { LIMITS } from '@storefront/core/rules/limits';
import { photoIdIn } from '@storefront/core/rules/text/photoPaths';
import { found, invalid } from '@storefront/core/rules/refusal';
import type { Api } from '../../http/api';
import { readFileBodies } from '../../http/files';
import { storePhoto } from './actions';
import { preparePhoto } from './preparePhoto';

export function photoRoutes({ handle, app, backend }: Api): void {
  readFileBodies(app, { mostBytes: LIMITS.photoBytes, mostAtOnce: 10, refuse: message => invalid('not_a_photo', message) });

  handle('POST /uploads', async ({ request, write }) => {
    const sizes = await preparePhoto(request.body);
    return write(async tx => ({ url: backend.publicUrl + (await storePhoto(tx, sizes)) }));
  });

  const schema = { summary: 'A photo. `?size=small` gives a thumbnail', tags: ['buyer'], security: [] };
  app.get<{ Params: { file: string }; Querystring: { size?: string } }>(
    '/photos/:file',
    { config: { access: 'open' }, schema },
    async ({ params, query }, reply) => {
      const row = await backend.database.db
        .selectFrom('photos')
        .select(query.size === 'small' ? 'small as bytes' : 'large as bytes')
        .where('id', '=', photoIdIn(`/photos/${params.file}`) ?? '')
        .executeTakeFirst();
      const { bytes } = found(row, 'photo');
      // A buyer app shows these from its own origin.
      reply.headers({ 'cache-control': 'public, max-age=31536000, immutable', 'cross-origin-resource-policy': 'cross-origin' });
      return reply.type('image/jpeg').send(bytes);
    }
  );
}
