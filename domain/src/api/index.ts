import { cartEndpoints } from './cart';
import { categoryEndpoints } from './categories';
import { companyEndpoints } from './companies';
import { importEndpoints } from './imports';
import { orderEndpoints } from './orders';
import { priceEndpoints } from './prices';
import { productEndpoints } from './products';
import { rfqEndpoints } from './rfqs';
import { searchEndpoints } from './search';
import { signInEndpoints } from './signIn';
import { teamEndpoints } from './team';

export const endpoints = {
  ...signInEndpoints,
  ...teamEndpoints,
  ...companyEndpoints,
  ...categoryEndpoints,
  ...productEndpoints,
  ...searchEndpoints,
  ...priceEndpoints,
  ...importEndpoints,
  ...cartEndpoints,
  ...orderEndpoints,
  ...rfqEndpoints,
};
export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

export * from './cart';
export * from './categories';
export * from './companies';
export type { Alternative, Mention, QuoteLine, Revision, TradeOff } from './comparison';
export * from './endpoint';
export * from './errors';
export * from './fields';
export * from './imports';
export * from './live';
export * from './orders';
export * from './prices';
export * from './products';
export type { Page } from './replies';
export * from './rfqs';
export * from './search';
export * from './signIn';
export * from './team';
