import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { pointsWithMouse } from '../utils/pointsWithMouse';

interface ChipRowProps {
  children: ReactNode;
  className?: string;
  /** For other side margins. */
  contentClassName?: string;
}

/**
 * One scrolling row. It brings its own side margins, so that chips slide under the screen's edge.
 * For a mouse the chips wrap instead, and scroll downwards past three rows.
 */
export function ChipRow({
  children,
  className,
  contentClassName = 'px-4',
}: ChipRowProps): ReactElement {
  const wraps = pointsWithMouse();
  return (
    <View className={className}>
      <ScrollView
        horizontal={!wraps}
        className={wraps ? 'max-h-[140px]' : undefined}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={`flex-row items-center gap-x-2 ${wraps ? 'flex-wrap' : ''} ${contentClassName}`}
      >
        {children}
      </ScrollView>
    </View>
  );
}
