import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from '../../../components/FormScroll';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';

interface AuthPageProps {
  icon: IconName;
  heading: string;
  hint: string;
  children: ReactNode;
}

export function AuthPage({ icon, heading, hint, children }: AuthPageProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <FormScroll className="max-w-[460px] justify-center">
      <View className="items-center gap-2 py-3">
        <View className="mb-2 size-[72px] items-center justify-center rounded-3xl bg-primary">
          <Icon name={icon} size={38} tone="inverse" />
        </View>
        <Text variant="display" role="heading" aria-level={2} className="max-w-full text-center">
          {heading}
        </Text>
        <Text tone="muted" className="max-w-full text-center">
          {hint}
        </Text>
      </View>
      <View className="gap-4" style={{ paddingBottom: bottom }}>
        {children}
      </View>
    </FormScroll>
  );
}
