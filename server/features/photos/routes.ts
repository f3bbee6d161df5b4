import type { FastifyInstance, FastifyRequest } from 'fastify';
import { LIMITS } from '@storefront/core/rules/limits';
import { photoIdIn } from '@storefront/core/rules/text/photoPaths';
import { found, invalid, Refusal, tooOften } from '@storefront/core/rules/refusal';
import type { Api } from '../../http/api';
import { storePhoto } from './actions';
import { preparePhoto } from './preparePhoto';

const UPLOADS_AT_ONCE_PER_STORE = 10;

async function onlyFileOf(request: FastifyRequest, body: Buffer<ArrayBuffer>): Promise<Buffer> {
  const form = await new Response(body, { headers: { 'content-type': request.headers['content-type'] ?? '' } }).formData().catch(() => {
    throw new Refusal(400, 'unreadable', 'That form could not be read.');
  });
  const [file, ...others] = [...form.values()].filter(part => typeof part !== 'string');
  if (!file || others.length > 0) throw invalid('not_a_photo', 'Send a form with exactly one file.');
  return Buffer.from(await file.arrayBuffer());
}

/** These routes read any body as a file. Size and uploads at once are capped, which bounds memory. */
function readFileBodies(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, onlyFileOf);
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.addHook('onRoute', route => void (route.bodyLimit = LIMITS.photoBytes));

  const uploads = new Set<FastifyRequest>();
  app.addHook('preParsing', async (request, reply) => {
    const { caller } = request;
    if (!caller || reply.raw.destroyed) return;
    if ([...uploads].filter(other => other.caller?.id === caller.id).length >= UPLOADS_AT_ONCE_PER_STORE) {
      throw tooOften('Too many photos at once. Wait for the others to finish.', 1);
    }
    uploads.add(request);
    reply.raw.once('close', () => uploads.delete(request));
  });
}

export function photoRoutes({ handle, app, backend }: Api): void {
  readFileBodies(app);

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
