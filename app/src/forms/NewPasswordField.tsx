import { limits } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from './fields';

export function NewPasswordField({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormText
      name="password"
      label={label}
      hint={t('auth.passwordHint', { limit: limits.passwordMinLength })}
      autoComplete="new-password"
      secureTextEntry
      submits
    />
  );
}
