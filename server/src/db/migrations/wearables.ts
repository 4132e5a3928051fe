import type { Migration } from 'kysely';

export const wearables: Migration = { up: () => Promise.resolve() };
