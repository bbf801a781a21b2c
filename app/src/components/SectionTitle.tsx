import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  trailing?: ReactNode;
  className?: string;
}

export function SectionTitle({ title, trailing, className }: SectionTitleProps): ReactElement {
  return (
    <View className={twMerge('flex-row items-center gap-2.5', className)}>
      <View className="h-4 w-1 rounded-full bg-accent" />
      <Text variant="title" role="heading" aria-level={2} className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}
