import { useCallback, useRef } from 'react';
import { v4 as uuid } from 'uuid';

type SendOnce = <Request extends object, Reply>(
  send: (request: Request & { idempotencyKey: string }) => { unwrap: () => Promise<Reply> },
  request: Request,
) => Promise<Reply>;

/**
 * Sends a mutation with an idempotency key: `await sendOnce(placeOrder, { body })`. A double tap or
 * a retry of the same request repeats the key; a changed request, or one after a success, does not.
 */
export function useIdempotencyKey(): SendOnce {
  const unsettled = useRef<{ request: string; key: string }>(undefined);
  return useCallback<SendOnce>(async (send, request) => {
    const text = JSON.stringify(request);
    if (unsettled.current?.request !== text) unsettled.current = { request: text, key: uuid() };
    const attempt = unsettled.current;
    const reply = await send({ ...request, idempotencyKey: attempt.key }).unwrap();
    if (unsettled.current === attempt) unsettled.current = undefined;
    return reply;
  }, []);
}
