import type { Api } from '../../http/api';
import { deleteAccount } from './actions';
import { deletionOutlook } from './queries';

export function accountDeletionRoutes({ handle, backend }: Api): void {
  handle('GET /account/deletion', ({ db, account }) => deletionOutlook(db, account.storeId));
  handle('DELETE /account', ({ writeAccount, account }) => writeAccount(db => deleteAccount(db, backend.database.dialect, account)));
}
