import { type ReactElement, useMemo } from 'react';
import { SelectField } from '../../../components/SelectField';
import { useFormField } from '../../../forms/useFormField';
import { useErrorText } from '../../../hooks/useErrorText';
import { useListCategoriesQuery } from '../../../services/categoryApi';
import { categoryRows } from '../../../utils/categoryRows';

interface CategoryFieldProps {
  name: string;
  label: string;
  /** What choosing none means here. */
  noneLabel: string;
  /** A category to leave out, with all that is inside it. */
  exceptId?: string;
}

/** Its value is a category's id, or null. */
export function CategoryField({
  name,
  label,
  noneLabel,
  exceptId,
}: CategoryFieldProps): ReactElement {
  const { errorText } = useErrorText();
  const { value, error, onChange } = useFormField<string | null>(name);
  const { data, error: failure } = useListCategoriesQuery();
  const options = useMemo(
    () => [
      { value: '', label: noneLabel },
      ...categoryRows(data?.items ?? [])
        .filter(row => ![row, ...row.above].some(({ id }) => id === exceptId))
        .map(({ id, path }) => ({ value: id, label: path })),
    ],
    [data, exceptId, noneLabel],
  );
  return (
    <SelectField
      label={label}
      options={options}
      value={value ?? ''}
      error={failure && !data ? errorText(failure) : error}
      onChange={id => onChange(id || null)}
    />
  );
}
