import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import type { Order } from '@b2b/domain';
import { expect } from 'vitest';
import { ApiError } from '../../../src/client/apiClient';
import { type Person, setUpSupplier } from '../../support/people';
import { about, quoteForm, rfqForm } from '../../support/rfqs';
import { type Environment, visit } from './databases';

const BUYERS = 4;
const PRODUCTS = 5;
const STOCK = 1_000_000;

/** Buyers who order and accept quotes without a break, and retry as the app does. */
export class Trade {
  readonly confirmed: Order[] = [];
  /** Calls that got a 503, and calls that got no answer. */
  readonly failures = { unavailable: 0, unanswered: 0 };
  private isOpen = true;
  private readonly running: Promise<unknown>;
  private error: unknown;

  private constructor(
    readonly staff: Person,
    buyers: Person[],
    private readonly products: { id: string }[],
  ) {
    const shopping = buyers.map(async buyer => {
      for (let round = 0; this.isOpen; round++) await this.buy(buyer, round);
    });
    this.running = Promise.all(shopping).catch(error => (this.error = error));
  }

  static async open(serverUrl: () => string) {
    const staff = await setUpSupplier(serverUrl);
    const times = <Made>(length: number, make: () => Promise<Made>) =>
      Promise.all(Array.from({ length }, make));
    const buyers = await times(BUYERS, async () => (await staff.addCustomer()).buyer);
    const products = await times(PRODUCTS, () => staff.addProduct({ stockQty: STOCK }));
    return new Trade(staff, buyers, products);
  }

  /** Waits until `count` has grown, and fails as soon as a buyer has. */
  async untilMore(count = () => this.confirmed.length, by = 1) {
    const awaited = count() + by;
    await expect.poll(() => this.error ?? count() >= awaited, { interval: 5 }).toBeTruthy();
    if (this.error) throw this.error;
  }

  /** Lets the buyers finish, then holds the database to what they were told. */
  async closeAndAudit(environment: Environment) {
    this.isOpen = false;
    await this.running;
    if (this.error) throw this.error;
    const { staff, confirmed } = this;
    expect((await staff.call('listOrders')).total).toBe(confirmed.length);
    for (const order of confirmed)
      expect(await staff.call('getOrder', about(order))).toEqual(order);

    const lines = confirmed.flatMap(order => order.lines);
    for (const product of this.products) {
      const own = lines.filter(line => line.productId === product.id);
      const sold = own.reduce((sum, line) => sum + line.qty, 0);
      expect((await staff.call('getProduct', about(product))).stockQty).toBe(STOCK - sold);
    }

    const quoted = confirmed.filter(order => order.quotes.length > 0);
    expect((await staff.call('listRfqs')).total).toBe(quoted.length);
    for (const { id, quotes } of quoted) {
      expect(await staff.call('getRfq', { params: { id: quotes[0].rfqId } })).toMatchObject({
        state: 'accepted',
        order: { id },
        quotes: [{ state: 'declined' }, { state: 'accepted' }],
      });
    }
    const leftInCarts = ({ query }) => query.selectFrom('cartLines').selectAll().execute();
    expect(await visit(environment, leftInCarts)).toEqual([]);
  }

  private async insist<Reply>(call: (idempotencyKey: string) => Promise<Reply>): Promise<Reply> {
    for (const key = randomUUID(); ; await pause(25)) {
      try {
        return await call(key);
      } catch (error) {
        if (error instanceof ApiError && error.reply.code === 'unavailable') {
          this.failures.unavailable++;
        } else if (error instanceof TypeError && error.cause) this.failures.unanswered++;
        else throw error;
      }
    }
  }

  private async acceptQuote(buyer: Person, product: { id: string }) {
    const rfq = await this.insist(idempotencyKey =>
      buyer.call('createRfq', { ...rfqForm([[product, 7]]), idempotencyKey }),
    );
    const offer = (price: string) =>
      this.insist(idempotencyKey =>
        this.staff.call('createQuote', { ...quoteForm(rfq, [price]), idempotencyKey }),
      );
    await offer('9');
    const better = await offer('8');
    await this.insist(() => buyer.call('acceptQuote', about(better)));
  }

  private async buy(buyer: Person, round: number) {
    const [first, second] = [0, 2].map(step => this.products[(round + step) % PRODUCTS]);
    const isQuoted = round % 2 === 1;
    if (isQuoted) await this.acceptQuote(buyer, first);
    await this.insist(() => buyer.setLine(first.id, 2));
    const { fingerprint } = await this.insist(() => buyer.setLine(second.id, 3));
    const body = { addressId: buyer.addressId, fingerprint };
    const order = await this.insist(idempotencyKey =>
      buyer.call('placeOrder', { body, idempotencyKey }),
    );
    expect(order.subtotal).toBe(isQuoted ? '106.00' : '50.00');
    this.confirmed.push(order);
  }
}
