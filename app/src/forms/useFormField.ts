import { type FormikValues, getIn, useFormikContext } from 'formik';
import { createContext, useContext, useEffect } from 'react';
import { useErrorText } from '../hooks/useErrorText';
import { fieldProblemsOf } from '../services/apiError';
import type { Failure } from './useForm';

/** The names of the fields on screen. A problem with any other is shown by the submit button. */
export const ShownFields = createContext(new Set<string>());

interface FormField<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
  onBlur: () => void;
  /** For the keyboard's Enter. */
  submit: () => void;
}

/** Binds any control to the form around it. */
export function useFormField<Value>(name: string): FormField<Value> {
  const form = useFormikContext<FormikValues>();
  const { problemText } = useErrorText();
  const shownFields = useContext(ShownFields);
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);

  const value = getIn(form.values, name);
  const revealed = form.submitCount > 0 || getIn(form.touched, name);
  const ownError = revealed ? (form.errors[name] as string | undefined) : undefined;
  // The server's objection holds for as long as the value that it was about.
  const failure: Failure | undefined = form.status;
  const objection =
    failure && getIn(failure.values, name) === value
      ? fieldProblemsOf(failure.error).find(({ path }) => path === name)
      : undefined;

  return {
    value,
    error: ownError ?? (objection && problemText(objection)),
    onChange: next => void form.setFieldValue(name, next),
    // Passing through an empty field is no mistake yet.
    onBlur: () => void (value !== '' && value !== null && form.setFieldTouched(name)),
    submit: () => void (form.isSubmitting || form.submitForm()),
  };
}
