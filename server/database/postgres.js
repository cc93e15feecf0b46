import { PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;

export function postgresDialect(connectionString) {
  // Counts and big integers come back as numbers, as they do from SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // Unheard, a dropped connection would end the process. Its query fails by itself, and the pool opens another.
  const carryOn = () => {};
  pool.on('error', carryOn);
  pool.on('connect', (client) => client.on('error', carryOn));
  return new PostgresDialect({ pool });
}
