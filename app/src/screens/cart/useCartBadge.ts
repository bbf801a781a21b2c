import { useGetCartQuery } from '../../services/cartApi';

export function useCartBadge(): number {
  return useGetCartQuery().data?.lines.length ?? 0;
}
