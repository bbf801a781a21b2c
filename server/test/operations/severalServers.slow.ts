import { expect, it } from 'vitest';
import { Person, setUpSupplier } from '../support/people';
import { about } from '../support/rfqs';
import { listen } from '../support/sockets';
import { onPostgres } from '../support/storage';
import { linkTo } from './support/databaseLink';
import { emptyDatabase } from './support/databases';
import { ServerProcess } from './support/ServerProcess';
import { Trade } from './support/Trade';

const on = (server: ServerProcess, person: Person) => new Person(server.serverUrl, person.tokens);

it('refuses a second process on one data folder', async () => {
  const environment = await emptyDatabase('SQLite');
  await ServerProcess.start(environment);
  await expect(ServerProcess.start(environment)).rejects.toThrow('Another server is using');
});

it('migrates once when three start together, and they trade as one', async () => {
  const environment = await emptyDatabase('PostgreSQL');
  const servers = await Promise.all([1, 2, 3].map(() => ServerProcess.start(environment)));
  const applied = await onPostgres('select name from kysely_migration', environment.DATABASE_URL);
  expect(applied.rows.filter(({ name }) => name === '001-first-release')).toHaveLength(1);

  let calls = 0;
  const trade = await Trade.open(() => servers[calls++ % servers.length].url);
  await trade.untilMore(undefined, 40);
  await trade.closeAndAudit(environment);
});

it("brings one server's changes to the other's search and sockets, also after a break", async () => {
  const environment = await emptyDatabase('PostgreSQL');
  const link = await linkTo(environment);
  const [writer, reader] = await Promise.all(
    [environment, link.environment].map(settings => ServerProcess.start(settings)),
  );
  const staff = await setUpSupplier(writer.serverUrl);
  const { buyer } = await staff.addCustomer();
  const listener = await listen(on(reader, buyer), 'orders');
  const found = (q: string) =>
    expect.poll(
      async () => (await on(reader, buyer).call('searchProducts', { query: { q } })).total,
    );
  const expectOrderHeard = async (product: { id: string }) => {
    const { id } = await buyer.order([product, 1]);
    await expect.poll(() => listener.events.at(-1)).toMatchObject({ orderId: id });
  };

  const product = await staff.addProduct({ name: 'Gasket' });
  await found('gasket').toBe(1);
  await expectOrderHeard(product);

  link.cut();
  await staff.call('updateProduct', { ...about(product), body: { name: 'Flange' } });
  link.mend();
  await found('flange').toBe(1);
  await found('gasket').toBe(0);
  // Joining again is what makes the app fetch the events that it missed.
  await expect.poll(() => listener.joins).toEqual(['ok', 'ok']);
  await expectOrderHeard(product);
});
