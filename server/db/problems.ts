const FULL = /^(SQLITE_FULL|ENOSPC|EDQUOT|53100)$/;
const SQLITE_FAILING = /^SQLITE_(IOERR|BUSY|READONLY|CANTOPEN|CORRUPT|NOTADB)/;
// PostgreSQL's classes for connections, sign-in, resources and shutdown; then no such database, closed, read-only and timed out.
const POSTGRES_FAILING = /^((08|28|53|57|58)\w{3}|3D000|55000|25006|25P03)$/;
const NETWORK_FAILING = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// The pg driver gives these no code.
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** Says what is wrong if an error comes from the storage itself, and not from a request or a fault in the code. */
export function storageProblem({ code = '', message }: NodeJS.ErrnoException): string | null {
  if (FULL.test(code)) return "The server's disk is full.";
  if (SQLITE_FAILING.test(code)) return 'The server cannot read or write its database file.';
  const isLost = POSTGRES_FAILING.test(code) || NETWORK_FAILING.test(code) || CONNECTION_LOST.test(message);
  return isLost ? 'The server cannot reach its database.' : null;
}
