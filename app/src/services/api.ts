import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

const tagTypes = [
  'Address',
  'Cart',
  'Category',
  'Company',
  'Invite',
  'Member',
  'Order',
  'Price',
  'Product',
  'Profile',
  'Rfq',
] as const;
export type Tag = (typeof tagTypes)[number];

/** Each resource injects its endpoints from a file of its own. */
export const api = createApi({
  baseQuery,
  tagTypes,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});
