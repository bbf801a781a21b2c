import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { shadows } from '../theme/shadows';
import { ariaCurrent } from '../utils/aria';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  selected?: boolean;
  /** Controls below the content. Like `corner`, they sit outside the pressable area. */
  footer?: ReactNode;
  /** Controls over the bottom right corner; the content has to leave room for them. */
  corner?: ReactNode;
  /** Lays out the content: padding, direction, gaps. */
  className?: string;
  /** Places the card: margins, width, flex. */
  frameClassName?: string;
  testID?: string;
}

export function Card({
  children,
  onPress,
  selected = false,
  footer,
  corner,
  className,
  frameClassName,
  testID,
}: CardProps): ReactElement {
  const content = twMerge('grow rounded-2xl p-3', className);
  return (
    <View
      testID={testID}
      style={shadows.card}
      className={twMerge('rounded-2xl border border-line bg-card', frameClassName)}
    >
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={`${content} active:opacity-70`}
          {...ariaCurrent(selected)}
        >
          {children}
        </Pressable>
      ) : (
        <View className={content}>{children}</View>
      )}
      {footer ? <View className="px-3 pb-3">{footer}</View> : null}
      {corner ? <View className="absolute bottom-3 right-3">{corner}</View> : null}
      {selected && (
        <View className="pointer-events-none absolute -inset-px rounded-2xl border-2 border-accent" />
      )}
    </View>
  );
}
