import type { Day } from '@b2b/domain';
import type { ReactElement } from 'react';
import { ChoiceField, type ChoiceFieldProps } from '../components/ChoiceField';
import { DateField } from '../components/DateField';
import type { DateFieldProps } from '../components/DateFieldProps';
import { SelectField } from '../components/SelectField';
import { TextField, type TextFieldProps } from '../components/TextField';
import { useFormField } from './useFormField';

/** A control's props, with `name` in the place of those that the form supplies. */
export type Bound<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'> & {
  name: string;
};

interface FormTextProps extends Bound<TextFieldProps> {
  /** Enter submits the form. */
  submits?: boolean;
}

export function FormText({ name, submits, ...props }: FormTextProps): ReactElement {
  const { value, error, onChange, onBlur, submit } = useFormField<string | null>(name);
  return (
    <TextField
      {...(submits && { returnKeyType: 'go', onSubmitEditing: submit })}
      {...props}
      value={value ?? ''}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function FormEmail(props: FormTextProps): ReactElement {
  return <FormText inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function FormDate({ name, ...props }: Bound<DateFieldProps>): ReactElement {
  const { value, error, onChange } = useFormField<Day | null>(name);
  return (
    <DateField
      {...props}
      value={value ?? ''}
      error={error}
      onChange={day => onChange(day || null)}
    />
  );
}

export function FormChoice({ name, ...props }: Bound<ChoiceFieldProps<string>>): ReactElement {
  const { value, error, onChange } = useFormField<string | null>(name);
  return <ChoiceField {...props} value={value} error={error} onChange={onChange} />;
}

export function FormSelect({ name, ...props }: Bound<ChoiceFieldProps<string>>): ReactElement {
  const { value, error, onChange } = useFormField<string | null>(name);
  return <SelectField {...props} value={value} error={error} onChange={onChange} />;
}
