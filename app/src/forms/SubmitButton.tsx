import { type FormikValues, useFormikContext } from 'formik';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../components/Button';
import { Notice } from '../components/Notice';
import { useErrorText } from '../hooks/useErrorText';
import { useOnline } from '../hooks/useOnline';
import { fieldProblemsOf } from '../services/apiError';
import type { Failure } from './useForm';
import { ShownFields } from './useFormField';

/** Why the last submit failed, unless a field says so. */
function useFormError(): string | undefined {
  const { t } = useTranslation();
  const { errorText } = useErrorText();
  const shownFields = useContext(ShownFields);
  const form = useFormikContext<FormikValues>();
  const invalidPaths = form.submitCount > 0 ? Object.keys(form.errors) : [];
  if (invalidPaths.length > 0) {
    // The field may be scrolled out of view.
    if (invalidPaths.some(path => shownFields.has(path))) return t('errors.invalid_input');
    return form.errors[invalidPaths[0]] as string;
  }
  const failure: Failure | undefined = form.status;
  if (!failure) return undefined;
  if (!fieldProblemsOf(failure.error).some(({ path }) => shownFields.has(path))) {
    return errorText(failure.error);
  }
  return failure.values === form.values ? t('errors.invalid_input') : undefined;
}

export interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'busy'> {
  /** For a form that sends nothing to the server. */
  worksOffline?: boolean;
}

/** Busy while sending and disabled offline, with the form's error above it. */
export function SubmitButton({
  disabled,
  worksOffline,
  ...button
}: SubmitButtonProps): ReactElement {
  const { isSubmitting, submitForm } = useFormikContext();
  const online = useOnline();
  const error = useFormError();
  return (
    <>
      {error ? <Notice tone="bad">{error}</Notice> : null}
      <Button
        {...button}
        busy={isSubmitting}
        disabled={disabled || !(online || worksOffline)}
        onPress={submitForm}
      />
    </>
  );
}
