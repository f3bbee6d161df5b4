import type { Api } from '../../http/api';
import { outcomeOfKey } from '../../http/idempotency';
import { sendSignInCode, verifyCode } from './signIn';
import { endSignIn, rotateTokens } from './tokens';

export function accountRoutes({ handle, backend }: Api): void {
  handle('GET /health', async ({ db }) => {
    await db.selectFrom('accounts').select('id').limit(1).execute();
    return { demo: backend.settings.demo, mail: backend.mailer !== null };
  });
  handle('POST /auth/email', ({ body }) => sendSignInCode(backend, body.email));
  handle('POST /auth/verify', ({ body }) => verifyCode(backend, body.email, body.code));
  handle('POST /auth/refresh', ({ body }) => backend.database.write(db => rotateTokens(db, body.refreshToken, backend.now())));
  handle('POST /auth/sign-out', call => call.writeAccount(db => endSignIn(db, call.account)));
  handle('GET /account/writes', ({ db, account, query }) => outcomeOfKey(db, account.id, query.key));
  handle('GET /account', async ({ account: { id, email, storeId } }) => ({ id, email, storeId }));
}
