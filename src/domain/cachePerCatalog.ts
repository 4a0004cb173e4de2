import type { Catalog } from './catalog';

/** Returns a getter that runs `build` on first use, once for each catalogue. */
export function cachePerCatalog<Value>(
  build: (catalog: Catalog) => Value,
): (catalog: Catalog) => Value {
  const valuesByCatalog = new WeakMap<Catalog, Value>();
  return (catalog) => {
    if (!valuesByCatalog.has(catalog)) valuesByCatalog.set(catalog, build(catalog));
    return valuesByCatalog.get(catalog)!;
  };
}
