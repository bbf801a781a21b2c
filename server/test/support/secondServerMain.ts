import { shiftClock } from '../../src/clock';
import { startServer } from '../../src/server';
import { answerRoundTrips, TIME_HEADER, watchDeliveries } from './settling';

watchDeliveries();
const { app, db, url } = await startServer(JSON.parse(process.argv[2]));
answerRoundTrips(db);
app.server.prependListener('request', ({ headers }) => {
  shiftClock(Number(headers[TIME_HEADER]) - Date.now());
});
process.on('disconnect', () => process.exit());
process.send!(url);
