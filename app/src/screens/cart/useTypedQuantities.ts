import { type Cart, type CartLine, isOrderable, quantityProblem } from '@b2b/domain';
import { useCallback, useState } from 'react';
import { useSetCartQty } from '../../hooks/useCart';

export type EditableLine = CartLine & { productId: string };

export interface TypedQuantities {
  /** What the line's box shows, which may be a number that cannot be ordered. */
  qtyOf: (line: CartLine) => number;
  /** A quantity that can be ordered goes to the cart at once. Any other only stays in its box. */
  type: (line: EditableLine, qty: number) => void;
  /** The lines that stand in the way of ordering. */
  flawed: CartLine[];
}

export function isEditable(line: CartLine): line is EditableLine {
  return line.productId !== null && line.quoteId === null;
}

export function useTypedQuantities(cart: Cart): TypedQuantities {
  const setCartQty = useSetCartQty();
  // By product id. A typo is forgotten once its line has some other quantity than it was typed over.
  const [typos, setTypos] = useState<Record<string, { typed: number; over: number } | undefined>>(
    {},
  );

  const qtyOf = (line: CartLine): number => {
    const typo = isEditable(line) ? typos[line.productId] : undefined;
    return typo?.over === line.qty ? typo.typed : line.qty;
  };
  const type = useCallback<TypedQuantities['type']>(
    (line, qty) => {
      const typo = quantityProblem(qty, line.packSize) ? { typed: qty, over: line.qty } : undefined;
      setTypos(others => ({ ...others, [line.productId]: typo }));
      if (!typo) setCartQty(line, qty);
    },
    [setCartQty],
  );
  const flawed = cart.lines.filter(line => !isOrderable({ ...line, qty: qtyOf(line) }));
  return { qtyOf, type, flawed };
}
