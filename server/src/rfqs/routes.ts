import { endpoints } from '@b2b/domain';
import { transactOnce } from '../http/idempotency';
import { route } from '../http/route';
import { createRfq } from './createRfq';
import { acceptQuote, closeRfq } from './decide';
import { countAwaiting, listRfqs } from './listRfqs';
import { createQuote, withdrawQuote } from './offerQuotes';
import { readRfq } from './readRfq';

export const rfqRoutes = [
  route(endpoints.createRfq, call =>
    transactOnce(call, tx => createRfq(tx, call.caller, call.body)),
  ),

  route(endpoints.listRfqs, ({ db, caller, query }) => listRfqs(db, caller, query)),

  route(endpoints.countAwaitingRfqs, async ({ db, caller }) => ({
    count: await countAwaiting(db, caller),
  })),

  route(endpoints.getRfq, ({ db, caller, params }) => readRfq(db, caller, params.id)),

  route(endpoints.closeRfq, ({ db, caller, params, body }) =>
    db.transact(tx => closeRfq(tx, caller, params.id, body.reason)),
  ),

  route(endpoints.createQuote, call =>
    transactOnce(call, tx => createQuote(tx, call.caller, call.params.id, call.body)),
  ),

  route(endpoints.withdrawQuote, ({ db, caller, params, body }) =>
    db.transact(tx => withdrawQuote(tx, caller, params.id, body.reason)),
  ),

  route(endpoints.acceptQuote, ({ db, caller, params }) =>
    db.transact(tx => acceptQuote(tx, caller, params.id)),
  ),
];
