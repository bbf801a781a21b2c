import { useAppSelector } from './useStore';

/** False when the device has no network, and when the server doesn't answer. */
export function useOnline(): boolean {
  return useAppSelector(state => state.connection.online);
}
