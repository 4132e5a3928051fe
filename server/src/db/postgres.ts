import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

const ignore = (): void => undefined;

export const postgresDialect = (connectionString: string): Dialect => {
  const types = new pg.TypeOverrides();
  // Stamps and counters are bigint, which would otherwise arrive as text. All of them fit a number.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // There is no `query_timeout`: it would put a connection back in the pool with a `begin` still on its way.
  const pool = new pg.Pool({
    connectionString,
    types,
    fallback_application_name: 'patient-protocol',
    connectionTimeoutMillis: 10_000,
    statement_timeout: 60_000,
    // An instance that loses power must not keep a patient's feed locked.
    idle_in_transaction_session_timeout: 30_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A dropped connection fails its query and is replaced. Unheard, idle or in use, its error would end the process.
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
};
