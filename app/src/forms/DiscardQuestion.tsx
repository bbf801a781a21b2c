import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../components/ConfirmSheet';

interface DiscardQuestionProps {
  visible: boolean;
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardQuestion({
  visible,
  onDiscard,
  onKeep,
}: DiscardQuestionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      danger
      visible={visible}
      title={t('shell.discardTitle')}
      message={t('shell.discardMessage')}
      confirmLabel={t('shell.discard')}
      cancelLabel={t('shell.keepEditing')}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
