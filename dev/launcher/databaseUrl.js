import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

const DEFAULT_DATABASE_NAME = 'tuckreel_dev';

/** Unix socket directories: Debian's, then that of Homebrew and Postgres.app. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/**
 * Returns DATABASE_URL, or else the URL that `psql` would use on this machine. The Unix socket is
 * preferred because Debian requires a password over TCP but not over the socket.
 */
export function getDatabaseUrl(environment = process.env) {
  if (environment.DATABASE_URL?.trim()) return environment.DATABASE_URL.trim();

  const port = environment.PGPORT || '5432';
  const user = environment.PGUSER || userInfo().username;
  const host =
    environment.PGHOST ||
    SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${port}`)) ||
    'localhost';
  const authority = `${encodeURIComponent(user)}@${encodeURIComponent(host)}:${port}`;
  return `postgres://${authority}/${DEFAULT_DATABASE_NAME}`;
}

/** Returns the URL of another database on the same server, with the same credentials. */
export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}
