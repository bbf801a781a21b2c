import { type Product, productFields } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext';
import { FormSheet } from '../../../forms/FormSheet';
import { useForm } from '../../../forms/useForm';
import { useUpdateProductMutation } from '../../../services/catalogueAdminApi';
import { changedFields } from '../productValues';
import { StockFields } from './StockFields';

const schema = productFields.pick({ onHand: true, lowStockAt: true });

interface StockSheetProps {
  product: Product;
  onClose: () => void;
}

export function StockSheet({ product, onClose }: StockSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [updateProduct] = useUpdateProductMutation();
  const [initialValues] = useState({ onHand: product.onHand, lowStockAt: product.lowStockAt });
  const form = useForm({
    schema,
    initialValues,
    onSubmit: async stock => {
      const body = changedFields(initialValues, stock);
      await updateProduct({ params: { id: product.id }, body }).unwrap();
      toast(t('catalogueAdmin.productSaved'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('catalogueAdmin.setStock')} onClose={onClose}>
      <StockFields product={product} />
    </FormSheet>
  );
}
