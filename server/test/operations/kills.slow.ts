import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bothKinds, emptyDatabase } from './support/databases';
import { ServerProcess } from './support/ServerProcess';
import { Trade } from './support/Trade';

const KILLS = 50;

it.each(bothKinds)(`loses nothing on %s when killed ${KILLS} times in trade`, async kind => {
  const environment = await emptyDatabase(kind);
  const server = await ServerProcess.start(environment);
  const trade = await Trade.open(server.serverUrl);
  for (const delayMs of fc.sample(fc.noBias(fc.nat(60)), { seed: 6, numRuns: KILLS })) {
    await trade.untilMore();
    await pause(delayMs);
    await server.end('SIGKILL');
    await server.run();
  }
  await trade.closeAndAudit(environment);
  expect(trade.failures.unanswered).toBeGreaterThanOrEqual(KILLS);
});
