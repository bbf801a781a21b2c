import type { AppDispatch, AppThunk } from '../state';

type Started<Reply> = { dispatch: unknown; queryFulfilled: Promise<{ data: Reply }> };

/** A mutation's option that acts on its reply. A failure is for the caller to show. */
export function onReply<Reply>(act: (reply: Reply) => AppThunk<unknown>): {
  onQueryStarted: (request: unknown, started: Started<Reply>) => void;
} {
  return {
    onQueryStarted: (_, { dispatch, queryFulfilled }) =>
      void queryFulfilled.then(
        ({ data }) => (dispatch as AppDispatch)(act(data)),
        () => undefined,
      ),
  };
}
