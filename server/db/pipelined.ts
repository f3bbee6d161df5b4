// A store's writes go one at a time, so on PostgreSQL their speed is that of their round trips.
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { nameOfStatement } from './prepared';

const NO_ROWS = { rows: [] };

/** Callers of a prepared statement use only its rows, so a write that returns no rows need not be waited for. */
const hasNoRows = (text: string): boolean => /^(insert|update|delete|with|select pg_notify)/.test(text) && !text.includes(' returning ');

function sendingAhead(client: pg.PoolClient): PostgresPoolClient {
  const sentAhead: Promise<unknown>[] = [];
  async function query(text: string, values: unknown[]): Promise<unknown> {
    // All that is sent before the next wait leaves in one packet.
    client.connection.stream.cork();
    process.nextTick(() => client.connection.stream.uncork());
    const name = nameOfStatement(text);
    const reply = client.query({ name, text, values });
    if (name ? hasNoRows(text) : /^(begin$|savepoint )/.test(text)) {
      // Its failure is thrown by the next statement that is waited for, which is the commit at the latest.
      reply.catch(() => {});
      sentAhead.push(reply);
      return NO_ROWS;
    }
    const earlier = sentAhead.splice(0);
    return text.startsWith('rollback') ? reply : (await Promise.all([...earlier, reply])).at(-1);
  }
  return { query, release: client.release } as PostgresPoolClient;
}

/** Has PostgreSQL keep the plans of prepared statements, and sends a transaction's plain writes without waiting for each. */
export const pipelined = (pool: pg.Pool): PostgresPool => ({
  connect: () => pool.connect().then(sendingAhead),
  end: () => pool.end(),
});
