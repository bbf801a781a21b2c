import { endpoints } from '@b2b/domain';
import { transactOnce } from '../http/idempotency';
import { route } from '../http/route';
import { changeOrderState } from './changeState';
import { placeOrder } from './placeOrder';
import { listOrders, readOrder } from './readOrders';
import { reorder } from './reorder';

const fulfilmentActions = { confirmed: 'confirm', shipped: 'ship', delivered: 'deliver' } as const;

export const orderRoutes = [
  route(endpoints.placeOrder, call =>
    transactOnce(call, tx => placeOrder(tx, call.caller, call.body)),
  ),

  route(endpoints.listOrders, ({ db, caller, query }) => listOrders(db, caller, query)),

  route(endpoints.getOrder, ({ db, caller, params }) => readOrder(db, caller, params.id)),

  ...(['approve', 'reject', 'cancel'] as const).map(action =>
    route(endpoints[`${action}Order`], ({ db, caller, params, body }) =>
      db.transact(tx => changeOrderState(tx, caller, params.id, action, body)),
    ),
  ),

  route(endpoints.advanceOrder, ({ db, caller, params, body }) =>
    db.transact(tx => changeOrderState(tx, caller, params.id, fulfilmentActions[body.state], body)),
  ),

  route(endpoints.reorder, call =>
    transactOnce(call, tx => reorder(tx, call.caller, call.params.id)),
  ),
];
