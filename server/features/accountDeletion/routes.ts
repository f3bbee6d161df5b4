import type { Api } from '../../http/api';
import { deleteAccount } from './actions';
import { deletionOutlook } from './queries';

export function accountDeletionRoutes({ handle, backend }: Api): void {
  handle('GET /account/deletion', ({ db, account }) => deletionOutlook(db, account.storeId));
  // Not `writeAccount`, which would save the reply under the account that has just gone.
  handle('DELETE /account', ({ account }) => backend.database.write(db => deleteAccount(db, backend.database.dialect, account)));
}
