import pg from 'pg';

import { HttpError } from '../errors.js';

export const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

/**
 * SQLSTATE classes: connection exception, invalid authorization, invalid catalog name, insufficient
 * resources and operator intervention.
 */
const OUTAGE_SQLSTATE_PATTERN = /^(08|28|3D|53|57)/;

function rethrowDatabaseError(error) {
  const isStatementError =
    error instanceof pg.DatabaseError && !OUTAGE_SQLSTATE_PATTERN.test(error.code);
  if (isStatementError) throw error;
  throw new HttpError(503, 'database_unavailable', 'The database is unavailable.', {
    cause: error,
  });
}

/**
 * Returns `query` and `end` of a pg.Pool. A failed or lost connection rejects with
 * 503 `database_unavailable`; the pool reconnects on the next call.
 */
export function createPool({ databaseUrl }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // A dropped connection also emits 'error', which would end the process without a listener.
  // The pool discards that client, and any query that it was running rejects.
  pool.on('error', () => {});

  return {
    query: (text, values) => pool.query(text, values).catch(rethrowDatabaseError),
    end: () => pool.end(),
  };
}
