import { endpoints, type PriceEntry } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../context/MemberContext';
import { useToast } from '../../../context/ToastContext';
import { DeleteButton } from '../../../forms/DeleteButton';
import { FormDate } from '../../../forms/fields';
import { FormSheet } from '../../../forms/FormSheet';
import { FormDecimal } from '../../../forms/numberFields';
import { useForm } from '../../../forms/useForm';
import { useFormat } from '../../../hooks/useFormat';
import { useDeletePriceMutation, useSavePriceMutation } from '../../../services/priceApi';
import { type PricedProduct, ProductField } from './ProductField';

interface PriceSheetProps {
  companyId: string;
  /** Left out to add one. */
  entry?: PriceEntry;
  onClose: () => void;
}

export function PriceSheet({ companyId: id, entry, onClose }: PriceSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { money, today } = useFormat();
  const { currency } = useMember().supplier;
  const [savePrice] = useSavePriceMutation();
  const [deletePrice] = useDeletePriceMutation();
  const [product, setProduct] = useState<PricedProduct | undefined>(entry);
  const remove = ({ productId, validFrom }: PriceEntry): Promise<unknown> =>
    deletePrice({ params: { id, productId }, query: { validFrom } }).unwrap();
  const form = useForm({
    schema: endpoints.savePrice.body,
    initialValues: entry ?? { productId: null, price: null, validFrom: today(), validTo: null },
    onSubmit: async body => {
      await savePrice({ params: { id }, body }).unwrap();
      // A price is known by its start date, so one that moved has left its old self behind.
      if (entry && entry.validFrom !== body.validFrom) await remove(entry);
      toast(t('customers.priceSaved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(entry ? 'customers.editPrice' : 'customers.addPrice')}
      onClose={onClose}
    >
      <ProductField product={product} disabled={entry !== undefined} onPick={setProduct} />
      <FormDecimal
        name="price"
        label={t('customers.price')}
        hint={product && t('customers.priceHint', { amount: money(product.listPrice) })}
        suffix={currency}
      />
      <FormDate
        name="validFrom"
        label={t('customers.validFrom')}
        hint={t('customers.validFromHint')}
      />
      <FormDate
        name="validTo"
        label={t('customers.validTo')}
        hint={t('customers.validToHint')}
        clearable
      />
      {entry && (
        <DeleteButton
          question={t('customers.deletePrice', { sku: entry.sku })}
          message={t('customers.deletePriceHint')}
          send={() => remove(entry)}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
