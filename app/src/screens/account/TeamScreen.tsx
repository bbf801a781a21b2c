import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../navigation/Screen';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('shell.tabs.account')}>{null}</Screen>;
}
