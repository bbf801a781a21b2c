import { type Company, endpoints } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext';
import { FormText } from '../../../forms/fields';
import { FormSheet } from '../../../forms/FormSheet';
import { useForm } from '../../../forms/useForm';
import { useCreateCompanyMutation, useUpdateCompanyMutation } from '../../../services/companyApi';

interface CustomerSheetProps {
  /** Left out to add one. */
  company?: Company;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

export function CustomerSheet({ company, onSaved, onClose }: CustomerSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [createCompany] = useCreateCompanyMutation();
  const [updateCompany] = useUpdateCompanyMutation();
  const form = useForm({
    schema: endpoints.createCompany.body,
    initialValues: { name: company?.name ?? '', vatId: company?.vatId ?? '' },
    onSubmit: async body => {
      const saving = company
        ? updateCompany({ params: { id: company.id }, body })
        : createCompany({ body });
      const { id } = await saving.unwrap();
      toast(t('customers.saved'));
      onClose();
      onSaved?.(id);
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(company ? 'customers.edit' : 'customers.add')}
      onClose={onClose}
    >
      <FormText name="name" label={t('auth.companyName')} />
      <FormText
        name="vatId"
        label={t('customers.vatId')}
        autoCapitalize="characters"
        autoCorrect={false}
        submits
      />
    </FormSheet>
  );
}
