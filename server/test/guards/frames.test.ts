import { once } from 'node:events';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { connectBare } from '../support/bareSocket';
import { startSite } from '../support/site';

it('answers any channel frame or closes that socket, and never joins a foreign topic', async () => {
  const { staff } = await startSite();
  const [{ buyer, id }, other] = [await staff.addCustomer(), await staff.addCustomer()];
  const anything = fc.jsonValue({ maxDepth: 2 });
  const foreignTopics = [`orders:${other.id}`, `rfqs:${other.id}`, 'orders:', `constructor:${id}`];
  const frame = fc.tuple(
    fc.oneof(fc.constant('1'), anything),
    fc.oneof(fc.constant('2'), anything),
    fc.oneof(fc.constantFrom(...foreignTopics, '__proto__'), fc.string()),
    fc.oneof(fc.constantFrom('phx_join', 'order_state'), fc.string()),
    anything,
  );
  const frames = fc.oneof(
    { weight: 4, arbitrary: frame.map(parts => JSON.stringify(parts)) },
    fc.json(),
    fc.uint8Array(),
  );
  for (const sent of fc.sample(frames, { seed: 4417, numRuns: 150 })) {
    const socket = await connectBare(buyer);
    socket.send(sent);
    const [outcome] = await Promise.race([once(socket, 'message'), once(socket, 'close')]);
    if (typeof outcome === 'number') expect([1003, 1007], String(sent)).toContain(outcome);
    else expect(JSON.parse(outcome)[4].status, String(sent)).toBe('error');
    socket.terminate();
  }
  expect(await buyer.call('health')).toEqual({ needsSetup: false });
});
