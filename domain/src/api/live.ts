import { z } from 'zod';
import { orderStates } from '../orderStates';
import { id, instant } from './replies';

/** Phoenix channels. A topic is `<name>:<companyId>`; staff join with the supplier's id. */
export const liveChannels = {
  orders: {
    event: 'order_state',
    payload: z.object({
      orderId: id,
      state: z.enum(orderStates),
      at: instant,
      trackingNo: z.string().nullable(),
    }),
  },
  rfqs: { event: 'rfq_changed', payload: z.object({ rfqId: id }) },
} as const;

export type LiveChannel = keyof typeof liveChannels;
export type LivePayload<Channel extends LiveChannel> = z.infer<
  (typeof liveChannels)[Channel]['payload']
>;
