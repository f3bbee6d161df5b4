// Starts an upgrade as the server does, and is killed once it has rewritten the orders and their money.
import type { KyselyPlugin } from 'kysely';
import { openDatabase } from '../../db/open';
import { upgradeOrders } from '../../features/orders/upgrade';

const killer: KyselyPlugin = {
  transformQuery({ node }) {
    if (node.kind === 'UpdateQueryNode' && node.table.table.identifier.name === 'payments') process.kill(process.pid, 'SIGKILL');
    return node;
  },
  transformResult: async ({ result }) => result,
};

void openDatabase(JSON.parse(process.argv[2]), (db, format) => upgradeOrders(db.withPlugin(killer), format));
