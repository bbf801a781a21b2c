import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

/** Asks before a step that is hard to undo. The caller closes it. */
export function ConfirmSheet({
  visible,
  title,
  message,
  children,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  ...confirm
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap-reverse gap-2">
          <Button
            variant="outlined"
            label={cancelLabel ?? t('kit.cancel')}
            onPress={onClose}
            className="max-w-full grow"
          />
          <Button
            label={confirmLabel}
            onPress={onConfirm}
            className="max-w-full grow"
            {...confirm}
          />
        </View>
      }
    >
      {message ? <Text>{message}</Text> : null}
      {children}
    </Sheet>
  );
}
