import { check, type FieldProblem } from '@b2b/domain';
import { type FormikErrors, type FormikProps, type FormikValues, useFormik } from 'formik';
import type { z } from 'zod';
import { useErrorText } from '../hooks/useErrorText';

interface FormConfig<Values, Schema extends z.ZodType> {
  /** Usually an endpoint's `body`. A field has the name of its path in it, as in "lines.0.qty". */
  schema: Schema;
  initialValues: Values;
  /** Where the values are not yet what the schema takes. */
  toInput?: (values: Values) => unknown;
  /** Rules that need more than the input, such as today's date or a pack size. */
  extraProblems?: (values: Values) => FieldProblem[];
  /** What it throws is shown: beside its field where it names one, otherwise by the button. */
  onSubmit: (checked: z.output<Schema>, values: Values) => Promise<unknown> | void;
}

/** Formik's `status` after a failed submit. */
export interface Failure {
  error: unknown;
  values: FormikValues;
}

export type FormState<Values> = FormikProps<Values>;

export function useForm<Values extends FormikValues, Schema extends z.ZodType>({
  schema,
  initialValues,
  toInput = values => values,
  extraProblems,
  onSubmit,
}: FormConfig<Values, Schema>): FormState<Values> {
  const { problemText } = useErrorText();
  return useFormik<Values>({
    initialValues,
    // Errors are keyed by their whole path, since a list and its items can both have one.
    validate: values => {
      const checked = check(schema, toInput(values));
      const problems = [
        ...(extraProblems?.(values) ?? []),
        ...(checked.ok ? [] : checked.problems),
      ];
      const errors = problems.map(problem => [problem.path, problemText(problem)]);
      return Object.fromEntries(errors) as FormikErrors<Values>;
    },
    onSubmit: async (values, form) => {
      form.setStatus(undefined);
      try {
        await onSubmit(schema.parse(toInput(values)), values);
        form.resetForm({ values });
      } catch (error) {
        form.setStatus({ error, values } satisfies Failure);
      }
    },
  });
}
