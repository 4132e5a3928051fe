// Finds PostgreSQL's programs for the tests, or installs them.
import { findPostgres, POSTGRES_IS_MISSING } from '../server/test/support/postgresCluster';
import { canUseDebian, installFromDebian } from './ensure-debian';

if (!findPostgres()) {
  if (!canUseDebian) {
    console.error(POSTGRES_IS_MISSING);
    process.exit(1);
  }
  installFromDebian('postgresql');
}
