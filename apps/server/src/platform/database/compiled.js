class Argument {
  constructor(index) {
    this.index = index;
  }
}

/**
 * For hot paths: turns `(db, ...args) => query` into `(db, ...args) => rows`, building its SQL only on
 * the first call. So `build` may place its arguments in the query, but never look at them.
 * The result's `send` runs it for no result, as `db.send` does.
 */
export function compiledOnce(build) {
  let compiled;
  function bind(db, args) {
    compiled ??= build(db, ...args.map((_, index) => new Argument(index))).compile(db);
    return [
      compiled.sql,
      compiled.parameters.map((value) => (value instanceof Argument ? args[value.index] : value)),
    ];
  }
  const fetch = (db, ...args) => db.fetch(...bind(db, args));
  return Object.assign(fetch, { send: (db, ...args) => db.send(...bind(db, args)) });
}
