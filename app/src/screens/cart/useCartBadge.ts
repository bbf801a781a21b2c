import { useCart } from '../../hooks/useCart';
import { useGetCartQuery } from '../../services/cartApi';

/** The tab bar is always there, so this also keeps the cart loaded for every screen. */
export function useCartBadge(): number {
  useGetCartQuery();
  return useCart()?.lines.length ?? 0;
}
