import { fakeAccounts } from './accounts';
import { fakeCart } from './cart';
import { fakeCatalogue } from './catalogue';
import { fakeOrders } from './orders';

/** Each subject holds its own canned data, which a test may change, and its `handlers`. */
export function fakeSubjects() {
  const accounts = fakeAccounts();
  const catalogue = fakeCatalogue(accounts);
  const cart = fakeCart(catalogue);
  const orders = fakeOrders(accounts, cart);
  return { accounts, catalogue, cart, orders };
}
