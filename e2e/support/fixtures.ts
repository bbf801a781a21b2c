import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { type Person, setUpSupplier } from '../../server/test/support/people';
import { TestServer } from './server';
import { storeSession } from './session';

interface Fixtures {
  /** Each test has its own. It stays empty unless the test asks for `staff` or `customer`. */
  server: TestServer;
  /** The supplier's first member, as an API client to arrange data with. */
  staff: Person;
  /** A company with an address, an `admin`, and a `buyer` who has no limit. */
  customer: Awaited<ReturnType<Person['addCustomer']>>;
  /** Opens an address under /app/, such as "orders", signed in as someone. */
  openAs: (person: Person, address?: string) => Promise<void>;
  /** A page with storage of its own, for a second person. */
  otherDevice: Page;
  /** Whether list and detail stand side by side in this project. */
  wide: boolean;
}

async function withoutPageErrors(context: BrowserContext, run: () => Promise<void>) {
  const errors: Error[] = [];
  context.on('weberror', event => errors.push(event.error()));
  await run();
  expect(errors, 'uncaught errors in the page').toEqual([]);
}

export const test = base.extend<Fixtures>({
  // Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const server = new TestServer();
    try {
      await server.start();
      await use(server);
    } finally {
      await server.remove();
    }
  },
  baseURL: ({ server }, use) => use(server.url),
  context: ({ context }, use) => withoutPageErrors(context, () => use(context)),
  otherDevice: async ({ browser, baseURL }, use) => {
    const context = await browser.newContext({ baseURL });
    await withoutPageErrors(context, async () => use(await context.newPage()));
    await context.close();
  },
  staff: async ({ server }, use) => use(await setUpSupplier(() => server.url)),
  customer: async ({ staff }, use) => use(await staff.addCustomer('Weser Works')),
  openAs: ({ page }, use) =>
    use(async (person, address = '') => {
      await storeSession(page, person);
      await page.goto(`/app/${address}`);
    }),
  wide: ({ viewport }, use) => use(viewport!.width >= 768),
});

export { expect };
