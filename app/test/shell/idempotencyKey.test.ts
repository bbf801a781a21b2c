import { renderHook } from '@testing-library/react-native';
import { useIdempotencyKey } from '../../src/hooks/useIdempotencyKey';

test('a key is repeated only for a retry of the same request', async () => {
  const sendOnce = renderHook(useIdempotencyKey).result.current;
  const keys: string[] = [];
  const send = (note: string, succeeds: boolean) =>
    sendOnce(
      ({ idempotencyKey }) => {
        keys.push(idempotencyKey);
        return { unwrap: () => (succeeds ? Promise.resolve() : Promise.reject()) };
      },
      { body: { note } },
    ).catch(() => undefined);

  await send('first', false);
  await send('changed', false);
  await send('changed', true);
  await send('changed', true);
  expect(keys.map(key => keys.indexOf(key))).toEqual([0, 1, 1, 3]);
});
