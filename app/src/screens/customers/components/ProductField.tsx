import type { PriceEntry } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/Field';
import { PickerBox } from '../../../components/PickerBox';
import { ProductPicker } from '../../../components/ProductPicker';
import { useFormField } from '../../../forms/useFormField';

export type PricedProduct = Pick<PriceEntry, 'sku' | 'name' | 'listPrice'>;

interface ProductFieldProps {
  product: PricedProduct | undefined;
  disabled: boolean;
  onPick: (product: PricedProduct) => void;
}

/** Sets the form's `productId`. */
export function ProductField({ product, disabled, onPick }: ProductFieldProps): ReactElement {
  const { t } = useTranslation();
  const { error, onChange } = useFormField<string>('productId');
  const [picking, setPicking] = useState(false);
  const field = { label: t('customers.product'), error };
  return (
    <Field {...field}>
      <PickerBox
        {...field}
        icon="magnify"
        value={product && `${product.sku} · ${product.name}`}
        disabled={disabled}
        onPress={() => setPicking(true)}
      />
      <ProductPicker
        visible={picking}
        title={t('customers.chooseProduct')}
        onClose={() => setPicking(false)}
        // Staff have no contract, so the price that they see is the list price.
        onPick={({ id, sku, name, price }) => {
          onChange(id);
          onPick({ sku, name, listPrice: price });
          setPicking(false);
        }}
      />
    </Field>
  );
}
