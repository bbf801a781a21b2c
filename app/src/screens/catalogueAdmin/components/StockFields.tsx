import { type Product, stockQtyOf } from '@b2b/domain';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormInteger } from '../../../forms/numberFields';

/** The product is left out while it is new, and so has no orders. */
export function StockFields({ product }: { product?: Product }): ReactElement {
  const { t } = useTranslation();
  const { onHand } = useFormikContext<{ onHand: unknown }>().values;
  const reserved = product && (product.onHand ?? 0) - product.stockQty;
  const hint =
    typeof onHand === 'number' && reserved !== undefined
      ? t('catalogueAdmin.stockLeft', { reserved, left: stockQtyOf({ onHand, reserved }) })
      : undefined;
  return (
    <>
      <FormInteger name="onHand" label={t('catalogueAdmin.onHand')} hint={hint} />
      <FormInteger
        name="lowStockAt"
        label={t('catalogueAdmin.lowStockAt')}
        hint={t('catalogueAdmin.lowStockAtHint')}
      />
    </>
  );
}
