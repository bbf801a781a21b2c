import type { NavigatorScreenParams, PathConfig, PathConfigMap } from '@react-navigation/native';

// Each stack's params stand above its addresses, which are served under /app/.

export type CatalogueParams = {
  Catalogue: undefined;
  Product: { id: string };
};
const cataloguePaths: PathConfig<CatalogueParams> = {
  initialRouteName: 'Catalogue',
  screens: { Catalogue: 'catalogue', Product: 'catalogue/:id' },
};

export type CartParams = {
  Cart: undefined;
};
const cartPaths: PathConfig<CartParams> = {
  initialRouteName: 'Cart',
  screens: { Cart: 'cart' },
};

export type OrderParams = {
  Orders: undefined;
  Order: { id: string };
};
const orderPaths: PathConfig<OrderParams> = {
  initialRouteName: 'Orders',
  screens: { Orders: 'orders', Order: 'orders/:id' },
};

export type RfqParams = {
  Rfqs: undefined;
  NewRfq: undefined;
  Rfq: { id: string };
};
const rfqPaths: PathConfig<RfqParams> = {
  initialRouteName: 'Rfqs',
  screens: { Rfqs: 'rfqs', NewRfq: 'rfqs/new', Rfq: 'rfqs/:id' },
};

export type AccountParams = {
  Account: undefined;
  Team: undefined;
  Customers: undefined;
};
const accountPaths: PathConfig<AccountParams> = {
  initialRouteName: 'Account',
  screens: { Account: 'account', Team: 'account/team', Customers: 'account/customers' },
};

export type TabParams = {
  CatalogueTab: NavigatorScreenParams<CatalogueParams> | undefined;
  CartTab: NavigatorScreenParams<CartParams> | undefined;
  OrdersTab: NavigatorScreenParams<OrderParams> | undefined;
  RfqsTab: NavigatorScreenParams<RfqParams> | undefined;
  AccountTab: NavigatorScreenParams<AccountParams> | undefined;
};

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SignIn: undefined;
  SetUp: { token: string };
  AcceptInvite: { token: string };
  ResetPassword: { token: string };
};
export const rootPaths: PathConfigMap<RootParams> = {
  Tabs: {
    screens: {
      CatalogueTab: cataloguePaths,
      CartTab: cartPaths,
      OrdersTab: orderPaths,
      RfqsTab: rfqPaths,
      AccountTab: accountPaths,
    },
  },
  SignIn: 'sign-in',
  SetUp: 'setup/:token',
  AcceptInvite: 'invite/:token',
  ResetPassword: 'reset/:token',
};

/** Every screen's name is unique, so one list types `useNavigation` everywhere. */
type AllParams = RootParams &
  CatalogueParams &
  CartParams &
  OrderParams &
  RfqParams &
  AccountParams;

export interface ScreenProps<Name extends keyof AllParams> {
  route: { params: AllParams[Name] };
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllParams {}
  }
}
