import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';

export function NoProductOpen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="barcode-scan"
      title={t('search.nothingOpen')}
      hint={t('search.nothingOpenHint')}
    />
  );
}
