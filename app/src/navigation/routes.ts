import type { NavigatorScreenParams, PathConfig, PathConfigMap } from '@react-navigation/native';

// Each stack's params stand above its addresses, which are served under /app/.

export type CatalogueParams = {
  Catalogue: undefined;
  FindList: undefined;
  Product: { id: string };
  NewProduct: undefined;
  EditProduct: { id: string };
  Categories: undefined;
};
const cataloguePaths: PathConfig<CatalogueParams> = {
  initialRouteName: 'Catalogue',
  screens: {
    Catalogue: 'catalogue',
    FindList: 'catalogue/list',
    Product: 'catalogue/:id',
    NewProduct: 'catalogue/new',
    EditProduct: 'catalogue/:id/edit',
    Categories: 'catalogue/categories',
  },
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
  /** It may start from an earlier quote, as an alternative to it or as its revision. */
  NewQuote: { id: string; alternativeTo?: string; revises?: string };
};
const rfqPaths: PathConfig<RfqParams> = {
  initialRouteName: 'Rfqs',
  screens: { Rfqs: 'rfqs', NewRfq: 'rfqs/new', Rfq: 'rfqs/:id', NewQuote: 'rfqs/:id/quote' },
};

export type AccountParams = {
  Account: undefined;
  Team: undefined;
  Addresses: undefined;
  Customers: undefined;
  Customer: { id: string };
  PriceList: { id: string };
};
const accountPaths: PathConfig<AccountParams> = {
  initialRouteName: 'Account',
  screens: {
    Account: 'account',
    Team: 'account/team',
    Addresses: 'account/addresses',
    Customers: 'account/customers',
    Customer: 'account/customers/:id',
    PriceList: 'account/customers/:id/prices',
  },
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
