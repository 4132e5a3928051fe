import type { Migration } from 'kysely';

export const clinic: Migration = { up: () => Promise.resolve() };
