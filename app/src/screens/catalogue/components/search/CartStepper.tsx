import { type Item, largestQuantity, quantityProblem, roundUpToPack } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '../../../../components/Stepper';
import { useToast } from '../../../../context/ToastContext';
import { useSetCartQty } from '../../../../hooks/useCart';
import { useErrorText } from '../../../../hooks/useErrorText';

/** Changes a product's cart line in pack steps. A typed number off the pack is rounded up, aloud. */
export function CartStepper({ item, qty }: { item: Item; qty: number }): ReactElement {
  const { t } = useTranslation();
  const { problemText } = useErrorText();
  const toast = useToast();
  const setCartQty = useSetCartQty();

  function change(wanted: number): void {
    const problem = quantityProblem(wanted, item.packSize);
    const count = roundUpToPack(wanted, item.packSize);
    setCartQty(item, count);
    if (problem) {
      toast(t('product.adjusted', { problem: problemText(problem), count }), { tone: 'warning' });
    }
  }

  return (
    <Stepper
      label={t('product.quantityOf', { name: item.name })}
      value={qty}
      step={item.packSize}
      max={largestQuantity(item.packSize)}
      onChange={change}
      onRemove={() => setCartQty(item, 0)}
      className="justify-end"
    />
  );
}
