import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { Screen } from '../../navigation/Screen';
import { PasteStep } from './components/list/PasteStep';
import { ReviewStep } from './components/list/ReviewStep';

export function FindListScreen(): ReactElement {
  const { t } = useTranslation();
  const resolved = useAppSelector(state => state.pastedList.lines.length > 0);
  return <Screen title={t('pastedList.title')}>{resolved ? <ReviewStep /> : <PasteStep />}</Screen>;
}
