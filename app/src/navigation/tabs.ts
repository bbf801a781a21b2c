import type { Role } from '@b2b/domain';
import type { ComponentType } from 'react';
import type { TabIconName } from '../components/TabIcon';
import type { shell } from '../locales/en/shell';
import { useCartBadge } from '../screens/cart/useCartBadge';
import { useOrdersBadge } from '../screens/orders/useOrdersBadge';
import { useRfqBadge } from '../screens/rfqs/useRfqBadge';
import { AccountStack } from './AccountStack';
import { CartStack } from './CartStack';
import { CatalogueStack } from './CatalogueStack';
import { OrderStack } from './OrderStack';
import { RfqStack } from './RfqStack';
import type { TabParams } from './routes';

export interface Tab {
  name: keyof TabParams;
  label: keyof typeof shell.tabs;
  icon: TabIconName;
  stack: ComponentType;
  /** The number on the tab. Zero shows none. */
  useBadge?: () => number;
}

const catalogue: Tab = {
  name: 'CatalogueTab',
  label: 'catalogue',
  icon: 'view-grid',
  stack: CatalogueStack,
};
const cart: Tab = {
  name: 'CartTab',
  label: 'cart',
  icon: 'cart',
  stack: CartStack,
  useBadge: useCartBadge,
};
const orders: Tab = {
  name: 'OrdersTab',
  label: 'orders',
  icon: 'truck',
  stack: OrderStack,
  useBadge: useOrdersBadge,
};
const rfqs: Tab = {
  name: 'RfqsTab',
  label: 'rfqs',
  icon: 'file-document',
  stack: RfqStack,
  useBadge: useRfqBadge,
};
const account: Tab = { name: 'AccountTab', label: 'account', icon: 'account', stack: AccountStack };

const customerTabs = [catalogue, cart, orders, rfqs, account];
const staffTabs: Tab[] = [
  { ...catalogue, label: 'catalogueAdmin' },
  { ...rfqs, label: 'rfqInbox' },
  { ...orders, label: 'fulfilment' },
  account,
];

export function tabsFor(role: Role): Tab[] {
  return role === 'staff' ? staffTabs : customerTabs;
}
