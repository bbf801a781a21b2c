import { type Category, endpoints } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext';
import { DeleteButton } from '../../../forms/DeleteButton';
import { FormText } from '../../../forms/fields';
import { FormSheet } from '../../../forms/FormSheet';
import { useForm } from '../../../forms/useForm';
import {
  useCreateCategoryMutation,
  useDeleteCategoryMutation,
  useUpdateCategoryMutation,
} from '../../../services/catalogueAdminApi';
import { CategoryField } from './CategoryField';

interface CategorySheetProps {
  /** Left out to add one. */
  category?: Category;
  onClose: () => void;
}

export function CategorySheet({ category, onClose }: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [createCategory] = useCreateCategoryMutation();
  const [updateCategory] = useUpdateCategoryMutation();
  const [deleteCategory] = useDeleteCategoryMutation();
  const params = category && { id: category.id };
  const form = useForm({
    schema: endpoints.createCategory.body,
    initialValues: { name: category?.name ?? '', parentId: category?.parentId ?? null },
    onSubmit: async body => {
      await (params ? updateCategory({ params, body }) : createCategory({ body })).unwrap();
      toast(t('catalogueAdmin.categorySaved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(category ? 'catalogueAdmin.editCategory' : 'catalogueAdmin.addCategory')}
      onClose={onClose}
    >
      <FormText name="name" label={t('catalogueAdmin.name')} submits />
      <CategoryField
        name="parentId"
        label={t('catalogueAdmin.parent')}
        noneLabel={t('catalogueAdmin.topLevel')}
        exceptId={category?.id}
      />
      {params && (
        <DeleteButton
          question={t('catalogueAdmin.deleteCategory', { name: category.name })}
          message={t('catalogueAdmin.deleteCategoryHint')}
          send={() => deleteCategory({ params }).unwrap()}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
