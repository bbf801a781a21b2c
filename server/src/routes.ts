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
import { startSearchRoutes } from './search/routes';

export async function addRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const routes = [
    ...signInRoutes,
    ...teamRoutes,
    ...companyRoutes,
    ...catalogueRoutes,
    ...(await startSearchRoutes(services.db)),
    ...priceRoutes,
    ...importRoutes,
    ...cartRoutes,
    ...orderRoutes,
    ...rfqRoutes,
    openApiRoute,
  ];
  for (const add of routes) add(app, services);
}
