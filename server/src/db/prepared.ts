import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database';

/** Stands for an argument while a query is built. */
class Blank {
  constructor(readonly place: number) {}
}

/**
 * For the queries of every sync, since building a small one takes longer than running it. `build` runs once for each
 * dialect and number of arguments, so it must pass its arguments on without looking at them.
 */
export const prepared = <Args extends unknown[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): ((db: Db, ...args: Args) => Promise<Row[]>) => {
  const byDialect = new WeakMap<object, CompiledQuery<Row>[]>();
  return async (db, ...args) => {
    const { adapter } = db.getExecutor();
    const queries = byDialect.get(adapter) ?? [];
    byDialect.set(adapter, queries);
    const query = (queries[args.length] ??= build(db, ...(args.map((_, place) => new Blank(place)) as Args)).compile());
    const parameters = query.parameters.map((value) => (value instanceof Blank ? args[value.place] : value));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
};
