import { endpoints } from '@b2b/domain';
import type { Database } from '../database/types';
import { type Route, route } from '../http/route';
import { ProductSearch } from './ProductSearch';

/** Loads the index first, so that the server listens only once search is ready. */
export async function startSearchRoutes(db: Database): Promise<Route[]> {
  const products = await ProductSearch.start(db);
  return [
    route(endpoints.searchProducts, ({ caller, query }) => products.search(caller, query)),
    route(endpoints.lookUpProducts, async ({ caller, body }) => ({
      lines: await products.lookUp(caller, body.text),
    })),
  ];
}
