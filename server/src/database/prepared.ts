import type { Compilable, CompiledQuery } from 'kysely';
import type { Flavour, Queryable } from './types';

const PLACEHOLDER = '\0argument:';

/**
 * A query that is built and prepared once, for hot paths: building costs more than running it.
 * `build` sees placeholders in `args`, so it may only pass them on as values, never inspect them.
 * If it spreads them, every call must give the same fields.
 */
export function prepared<Args extends object, Row>(
  build: (db: Omit<Queryable, 'run'>, args: Args) => Compilable<Row>,
): (db: Queryable, args: Args) => Promise<Row[]> {
  const compiledFor = new Map<Flavour, { text: string; binders: ((args: Args) => unknown)[] }>();

  function binderOf(parameter: CompiledQuery['parameters'][number]): (args: Args) => unknown {
    if (typeof parameter !== 'string' || !parameter.startsWith(PLACEHOLDER)) return () => parameter;
    const name = parameter.slice(PLACEHOLDER.length) as keyof Args;
    return args => args[name];
  }

  return async (db, args) => {
    let compiled = compiledFor.get(db.flavour);
    if (!compiled) {
      const placeholders = new Proxy({ ...args }, { get: (_, name) => PLACEHOLDER + String(name) });
      const { sql, parameters } = build(db, placeholders).compile();
      compiled = { text: sql, binders: parameters.map(binderOf) };
      compiledFor.set(db.flavour, compiled);
    }
    const values = compiled.binders.map(bind => bind(args));
    return (await db.run<Row>(compiled.text, values, true)).rows;
  };
}
