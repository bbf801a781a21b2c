import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../hooks/useIsWide';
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
  onDismiss: () => void;
}

/** Lies over the header, to the right of Back: below it stand totals, verdicts and buttons. */
export function Toast({ message, tone = 'good', action, onDismiss }: ToastProps): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const wide = useIsWide();
  const act = (): void => {
    onDismiss();
    action?.onPress();
  };
  return (
    <View
      pointerEvents="box-none"
      className={`absolute z-50 min-h-14 items-end justify-center py-0.5 pr-2 ${wide ? 'pl-[52%]' : 'pl-[52px]'}`}
      style={{ top, left, right }}
    >
      <View testID="toast" className="w-full max-w-[480px] rounded-2xl" style={shadows.floating}>
        <Notice
          compact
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
