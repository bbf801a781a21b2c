import { FormikProvider, type FormikValues } from 'formik';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { FormState } from './useForm';
import { ShownFields } from './useFormField';

interface FormProps<Values> {
  form: FormState<Values>;
  children: ReactNode;
}

/** Gives the fields and the submit button inside it their form. It draws nothing. */
export function Form<Values extends FormikValues>({
  form,
  children,
}: FormProps<Values>): ReactElement {
  const [shownFields] = useState(() => new Set<string>());
  return (
    <FormikProvider value={form}>
      <ShownFields value={shownFields}>{children}</ShownFields>
    </FormikProvider>
  );
}
