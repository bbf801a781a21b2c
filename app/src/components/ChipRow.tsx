import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipRowProps {
  children: ReactNode;
  className?: string;
  /** For other side margins. */
  contentClassName?: string;
}

/** One scrolling row. It brings its own side margins, so that chips slide under the screen's edge. */
export function ChipRow({
  children,
  className,
  contentClassName = 'px-4',
}: ChipRowProps): ReactElement {
  return (
    <View className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`items-center gap-2 ${contentClassName}`}
      >
        {children}
      </ScrollView>
    </View>
  );
}
