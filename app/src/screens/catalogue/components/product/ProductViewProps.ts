import type { Item, Product } from '@b2b/domain';

export interface ProductViewProps {
  item: Item;
  /** The same product in full, once that has loaded. */
  product: Product | undefined;
}
