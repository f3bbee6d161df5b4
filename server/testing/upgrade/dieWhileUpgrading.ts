// Starts an upgrade as the server does, and is killed as soon as it has rewritten orders and is about to write their money.
import type { KyselyPlugin } from 'kysely';
import { openDatabase } from '../../db/open';
import { upgradeOrders } from '../../features/orders/upgrade';

const killer: KyselyPlugin = {
  transformQuery({ node }) {
    if (node.kind === 'InsertQueryNode' && node.into.table.identifier.name === 'moneyMoves') process.kill(process.pid, 'SIGKILL');
    return node;
  },
  transformResult: async ({ result }) => result,
};

void openDatabase(JSON.parse(process.argv[2]), (db, format) => upgradeOrders(db.withPlugin(killer), format));
