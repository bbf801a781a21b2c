import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsToastShown } from '../context/ToastContext';
import { useIsWide } from '../hooks/useIsWide';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderBarProps {
  title: string;
  onBack?: () => void;
  /** Left out where the connection does not matter. */
  online?: boolean;
  /** Icon buttons, with `tone="inverse"`. */
  trailing?: ReactNode;
}

export function HeaderBar({ title, onBack, online, trailing }: HeaderBarProps): ReactElement {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const wide = useIsWide();
  // On a phone, the title's first letters would show beside the toast.
  const isCovered = useIsToastShown() && !wide;
  return (
    <View
      className="bg-primary"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className={`min-h-14 flex-row items-center gap-1 pr-4 ${onBack ? 'pl-1' : 'pl-4'}`}>
        {onBack && (
          <IconButton icon="arrow-left" tone="inverse" label={t('kit.back')} onPress={onBack} />
        )}
        <Text
          role="heading"
          tone="inverse"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className={`flex-1 font-semibold text-[17px] uppercase leading-[24px] tracking-[1.5px] ${isCovered ? 'opacity-0' : 'opacity-100'}`}
        >
          {title}
        </Text>
        {trailing}
        {online !== undefined && (
          <View className="ml-1 flex-row items-center gap-1.5">
            <View className={`size-2 rounded-full ${online ? 'bg-emerald-300' : 'bg-amber-300'}`} />
            <Text
              tone="inverse"
              maxFontSizeMultiplier={1.3}
              className="font-semibold text-[12px] leading-[16px]"
            >
              {t(online ? 'kit.online' : 'kit.offline')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
