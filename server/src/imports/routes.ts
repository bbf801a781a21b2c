import { endpoints } from '@b2b/domain';
import { route } from '../http/route';
import { priceImporter } from './priceImport';
import { productImporter } from './productImport';
import { runImport } from './runImport';

export const importRoutes = [
  route(endpoints.importProducts, ({ db, query, body, file }) =>
    runImport(db, productImporter, { ...query, ...body, file }),
  ),

  route(endpoints.importPrices, ({ db, caller, params, query, body, file }) =>
    runImport(db, priceImporter(params.id, caller.today), { ...query, ...body, file }),
  ),
];
