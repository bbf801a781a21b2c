import { endpoints } from '@b2b/domain';
import { type Route, route } from '../http/route';
import type { ProductSearch } from '../search/ProductSearch';
import { deletePrice, listPrices, savePrice } from './priceLists';

export const priceRoutes = (search: ProductSearch): Route[] => [
  route(endpoints.listPrices, ({ db, caller, params, query }) =>
    listPrices(db, search, params.id, query, caller.today),
  ),

  route(endpoints.savePrice, ({ db, caller, params, body }) =>
    db.transact(tx => savePrice(tx, params.id, body, caller.today)),
  ),

  route(endpoints.deletePrice, ({ db, params, query }) =>
    db.transact(tx => deletePrice(tx, params.id, params.productId, query.validFrom)),
  ),
];
