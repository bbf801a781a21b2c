import { randomUUID } from 'node:crypto';
import { test as base, expect, type Page } from '@playwright/test';
import { type Person, setUpSupplier } from '../../server/test/support/people';
import { TestServer } from './server';

interface Fixtures {
  /** Each test has its own. It stays empty unless the test asks for `staff` or `customer`. */
  server: TestServer;
  /** The supplier's first member, as an API client to arrange data with. */
  staff: Person;
  /** A company with an address, an `admin`, and a `buyer` who has no limit. */
  customer: Awaited<ReturnType<Person['addCustomer']>>;
  /** Opens an address under /app/, such as "orders", signed in as someone. */
  openAs: (person: Person, address?: string) => Promise<void>;
  /** Whether list and detail stand side by side in this project. */
  wide: boolean;
}

/** Leaves in the browser's storage what the app itself does at sign-in. */
async function storeSession(page: Page, person: Person) {
  await person.signIn();
  const { member, accessToken, refreshToken } = person.tokens!;
  const id = randomUUID();
  const slices = {
    session: { id, member },
    tokens: { sessionId: id, accessToken, refreshToken },
    preferences: { language: member.locale },
  };
  await page.goto('/health');
  await page.evaluate(stored => {
    localStorage.clear();
    for (const [name, fields] of Object.entries(stored)) {
      const entries = Object.entries({ ...fields, _persist: { version: 1 } });
      const texts = entries.map(([field, value]) => [field, JSON.stringify(value)]);
      localStorage.setItem(`persist:${name}`, JSON.stringify(Object.fromEntries(texts)));
    }
  }, slices);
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
  context: async ({ context }, use) => {
    const errors: Error[] = [];
    context.on('weberror', event => errors.push(event.error()));
    await use(context);
    expect(errors, 'uncaught errors in the page').toEqual([]);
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
