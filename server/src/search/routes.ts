import { endpoints } from '@b2b/domain';
import { type Route, route } from '../http/route';
import type { ProductSearch } from './ProductSearch';

export function searchRoutes(products: ProductSearch): Route[] {
  return [
    route(endpoints.searchProducts, ({ caller, query }) => products.search(caller, query)),
    route(endpoints.lookUpProducts, async ({ caller, body }) => ({
      lines: await products.lookUp(caller, body.text),
    })),
  ];
}
