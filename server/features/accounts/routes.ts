import type { Api } from '../../http/api';
import { answerUnderKey } from '../../http/idempotency';
import { clientOf } from '../../http/limits/routeRates';
import { mayOpenStore } from '../stores/sellers';
import { endSignIns, listSignIns } from './devices';
import { sendSignInCode, verifyCode } from './signIn';
import { rotateTokens } from './tokens';

export function accountRoutes({ handle, backend, records }: Api): void {
  handle('GET /health', async ({ db }) => {
    await db.selectFrom('accounts').select('id').limit(1).execute();
    return { demo: backend.settings.demo, mail: backend.mailer !== null };
  });
  handle('POST /auth/email', ({ body, request }) => sendSignInCode(backend, body.email, clientOf(request)));
  handle('POST /auth/verify', ({ body, request }) => verifyCode(backend, body, request.headers['user-agent']));
  handle('POST /auth/refresh', ({ body }) => backend.database.write(db => rotateTokens(db, body.refreshToken, backend.now())));
  handle('GET /account/writes', async ({ db, account, query }) => {
    const saved = await answerUnderKey(db, account.id, query.key);
    return { done: saved !== undefined, reply: saved && (await records.unpackReply(backend, saved.body)) };
  });
  handle('POST /auth/sign-out', call => endSignIns(call, 'this'));
  handle('POST /auth/sign-out-others', call => endSignIns(call, 'others'));
  handle('GET /account/sign-ins', ({ db, account }) => listSignIns(db, account, backend.now()));
  handle('GET /account', async ({ db, account }) => {
    const { id, email, storeId } = account;
    return { id, email, storeId, mayOpenStore: !storeId && (await mayOpenStore(db, backend, account)) };
  });
}
