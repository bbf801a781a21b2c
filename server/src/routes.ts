import type { FastifyInstance } from 'fastify';
import { companyRoutes } from './accounts/companyRoutes';
import { signInRoutes } from './accounts/signInRoutes';
import { teamRoutes } from './accounts/teamRoutes';
import { cartRoutes } from './cart/routes';
import { catalogueRoutes } from './catalogue/routes';
import type { Services } from './http/route';
import { orderRoutes } from './orders/routes';
import { priceRoutes } from './pricing/routes';

export async function addRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const routes = [
    ...signInRoutes,
    ...teamRoutes,
    ...companyRoutes,
    ...catalogueRoutes,
    ...priceRoutes,
    ...cartRoutes,
    ...orderRoutes,
  ];
  for (const add of routes) add(app, services);
}
