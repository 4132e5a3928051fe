import type { Migration } from 'kysely';

export const media: Migration = { up: () => Promise.resolve() };
