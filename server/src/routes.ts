import type { FastifyInstance } from 'fastify';
import { companyRoutes } from './accounts/companyRoutes';
import { signInRoutes } from './accounts/signInRoutes';
import { teamRoutes } from './accounts/teamRoutes';
import { cartRoutes } from './cart/routes';
import { catalogueRoutes } from './catalogue/routes';
import { openApiRoute } from './http/openApi';
import type { Services } from './http/route';
import { importRoutes } from './imports/routes';
import { orderRoutes } from './orders/routes';
import { priceRoutes } from './pricing/routes';
import { rfqRoutes } from './rfqs/routes';
import { ProductSearch } from './search/ProductSearch';
import { searchRoutes } from './search/routes';

export async function addRoutes(app: FastifyInstance, services: Services): Promise<void> {
  // Loads the index first, so that the server listens only once search is ready.
  const search = await ProductSearch.start(services.db);
  const routes = [
    ...signInRoutes,
    ...teamRoutes,
    ...companyRoutes,
    ...catalogueRoutes,
    ...searchRoutes(search),
    ...priceRoutes(search),
    ...importRoutes,
    ...cartRoutes,
    ...orderRoutes,
    ...rfqRoutes,
    openApiRoute,
  ];
  for (const add of routes) add(app, services);
}
