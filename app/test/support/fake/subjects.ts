import { fakeAccounts } from './accounts';
import { fakeCart } from './cart';
import { fakeCatalogue } from './catalogue';
import { fakeOrders } from './orders';
import { fakeRfqs } from './rfqs';
import { fakeTeam } from './team';

/** Each subject holds its own canned data, which a test may change, and its `handlers`. */
export function fakeSubjects() {
  const accounts = fakeAccounts();
  const catalogue = fakeCatalogue(accounts);
  const cart = fakeCart(catalogue);
  const orders = fakeOrders(accounts, cart);
  const rfqs = fakeRfqs(accounts, catalogue, cart);
  const team = fakeTeam(accounts);
  return { rfqs, accounts, catalogue, cart, orders, team };
}
