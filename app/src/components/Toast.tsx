import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '../theme/shadows';
import type { Tone } from '../theme/tones';
import type { Action } from './Button';
import { IconButton } from './IconButton';
import { Notice } from './Notice';

export interface ToastMessage {
  message: string;
  tone?: Tone;
  action?: Action;
}

interface ToastProps extends ToastMessage {
  overSheet: boolean;
  onDismiss: () => void;
}

/** Sits under the header or above a sheet, where neither the keyboard nor a pinned button is. */
export function Toast({
  message,
  tone = 'good',
  action,
  overSheet,
  onDismiss,
}: ToastProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const act = (): void => {
    onDismiss();
    action?.onPress();
  };
  return (
    <View
      pointerEvents="box-none"
      className={`absolute inset-x-0 z-50 items-center px-4 ${overSheet ? 'mt-2' : 'mt-16'}`}
      style={{ top }}
    >
      <View className="w-full max-w-[480px] rounded-2xl" style={shadows.floating}>
        <Notice
          tone={tone}
          action={action && { label: action.label, onPress: act }}
          trailing={<IconButton icon="close" label={t('kit.dismiss')} onPress={onDismiss} />}
        >
          {message}
        </Notice>
      </View>
    </View>
  );
}
