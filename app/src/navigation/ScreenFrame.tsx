import { type ComponentProps, type ReactElement, type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderBar } from '../components/HeaderBar';
import { Icon } from '../components/Icon';
import { KeyboardFrame } from '../components/KeyboardFrame';
import { Text } from '../components/Text';
import { useOnline } from '../hooks/useOnline';
import { useAppSelector } from '../hooks/useStore';
import { PaneContext } from './pane';

function OfflineBanner(): ReactElement {
  const { t } = useTranslation();
  const signedIn = useAppSelector(state => state.session.member !== null);
  return (
    <View
      role="alert"
      className="flex-row items-center justify-center gap-2 bg-warning-tint px-4 py-2"
    >
      <Icon name="cloud-off-outline" size={18} tone="warning" />
      <Text variant="caption" tone="ink" className="shrink font-semibold">
        {t(signedIn ? 'shell.offlineBanner' : 'shell.offlineBannerSignedOut')}
      </Text>
    </View>
  );
}

type ScreenFrameProps = Omit<ComponentProps<typeof HeaderBar>, 'online'> & { children: ReactNode };

/** Side by side, the two headers read as one bar, and only the right one shows the connection. */
export function ScreenFrame({ children, ...header }: ScreenFrameProps): ReactElement {
  const online = useOnline();
  const { left, right } = useSafeAreaInsets();
  const isListPane = useContext(PaneContext)?.side === 'list';
  return (
    <View className="flex-1 bg-page">
      <HeaderBar {...header} online={isListPane ? undefined : online} />
      {!online && !isListPane && <OfflineBanner />}
      <View
        className={`flex-1 border-line ${isListPane ? 'border-r' : 'border-r-0'}`}
        style={{ paddingLeft: left, paddingRight: right }}
      >
        <KeyboardFrame>{children}</KeyboardFrame>
      </View>
    </View>
  );
}
