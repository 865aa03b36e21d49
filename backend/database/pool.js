import pg from 'pg';

import { HttpError } from '../errors.js';

export const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57)/;

function rethrowDatabaseError(error) {
  const isStatementError =
    error instanceof pg.DatabaseError && !OUTAGE_SQLSTATE_PATTERN.test(error.code);
  if (isStatementError) throw error;
  throw new HttpError(503, 'database_unavailable', 'The database is unavailable.', {
    cause: error,
  });
}

/**
 * Returns `query`, `connect` and `end` of a pg.Pool. A failed or lost connection rejects with
 * 503 `database_unavailable`; the pool reconnects on the next call.
 */
export function createPool({ databaseUrl, queryTimeoutMs = QUERY_TIMEOUT_MS }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
  });
  // A dropped connection also emits 'error', which would end the process without a listener.
  // The pool discards that client, and any query that it was running rejects.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  return {
    query: (text, values) => pool.query(text, values).catch(rethrowDatabaseError),
    async connect() {
      const client = await pool.connect().catch(rethrowDatabaseError);
      return {
        query: (text, values) => client.query(text, values).catch(rethrowDatabaseError),
        release: (shouldDestroy) => client.release(shouldDestroy),
      };
    },
    end: () => pool.end(),
  };
}
