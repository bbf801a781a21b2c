import type { Product } from '@b2b/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormScroll } from '../../../components/FormScroll';
import { SectionTitle } from '../../../components/SectionTitle';
import { useMember } from '../../../context/MemberContext';
import { useToast } from '../../../context/ToastContext';
import { FormText } from '../../../forms/fields';
import { Form } from '../../../forms/Form';
import { LeaveGuard } from '../../../forms/LeaveGuard';
import { FormDecimal, FormInteger, FormPercent } from '../../../forms/numberFields';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useForm } from '../../../forms/useForm';
import {
  useCreateProductMutation,
  useUpdateProductMutation,
} from '../../../services/catalogueAdminApi';
import {
  changedFields,
  newProductValues,
  productSchema,
  repeatedSpecs,
  valuesOf,
} from '../productValues';
import { CategoryField } from './CategoryField';
import { SpecFields } from './SpecFields';
import { StockFields } from './StockFields';

/** Edits the product, or without one creates one. Saving leads to its detail. */
export function ProductForm({ product }: { product?: Product }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { currency, vatRate } = useMember().supplier;
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const [initialValues] = useState(() => (product ? valuesOf(product) : newProductValues(vatRate)));
  const form = useForm({
    schema: productSchema,
    initialValues,
    extraProblems: repeatedSpecs,
    onSubmit: async body => {
      const saving = product
        ? updateProduct({ params: { id: product.id }, body: changedFields(initialValues, body) })
        : createProduct({ body });
      const { id } = await saving.unwrap();
      toast(t('catalogueAdmin.productSaved'));
      navigation.dispatch(StackActions.popTo('Product', { id }));
    },
  });

  return (
    <Form form={form}>
      <FormScroll footer={<SubmitButton label={t('common.save')} />}>
        <FormText
          name="sku"
          label={t('catalogueAdmin.sku')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormText name="name" label={t('catalogueAdmin.name')} />
        <FormText name="brand" label={t('catalogueAdmin.brand')} />
        <CategoryField
          name="categoryId"
          label={t('catalogueAdmin.category')}
          noneLabel={t('catalogueAdmin.noCategory')}
        />
        <FormText name="description" label={t('catalogueAdmin.description')} multiline />
        <SectionTitle title={t('catalogueAdmin.priceAndUnit')} />
        <View className="flex-row gap-3">
          <FormDecimal
            name="listPrice"
            label={t('catalogueAdmin.listPrice')}
            hint={t('catalogueAdmin.listPriceHint')}
            suffix={currency}
            className="flex-1"
          />
          <FormPercent name="vatRate" label={t('catalogueAdmin.vatRate')} className="flex-1" />
        </View>
        <View className="flex-row gap-3">
          <FormText
            name="unit"
            label={t('catalogueAdmin.unit')}
            hint={t('catalogueAdmin.unitHint')}
            autoCapitalize="none"
            className="flex-1"
          />
          <FormInteger
            name="packSize"
            label={t('catalogueAdmin.packSize')}
            hint={t('catalogueAdmin.packSizeHint')}
            className="flex-1"
          />
        </View>
        <SectionTitle title={t('catalogueAdmin.stock')} />
        <StockFields product={product} />
        <SectionTitle title={t('catalogueAdmin.specs')} />
        <SpecFields />
      </FormScroll>
      <LeaveGuard />
    </Form>
  );
}
