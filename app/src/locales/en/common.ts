import type { OrderState, Role, StockState } from '@b2b/domain';

export const common = {
  appName: 'B2B Ordering',
  add: 'Add',
  delete: 'Delete',
  done: 'Done',
  retry: 'Retry',
  save: 'Save',
  all: 'All',
  orderStates: {
    pending_approval: 'Pending approval',
    rejected: 'Rejected',
    submitted: 'Submitted',
    confirmed: 'Confirmed',
    shipped: 'Shipped',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
  } satisfies Record<OrderState, string>,
  stockStates: {
    in_stock: 'In stock',
    low: 'Low',
    out: 'Out',
  } satisfies Record<StockState, string>,
  roles: { admin: 'Admin', buyer: 'Buyer', staff: 'Staff' } satisfies Record<Role, string>,
};
