import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

const COLUMN = 'w-full max-w-[680px] self-center px-4';

interface FormScrollProps extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  /** Stays in view below the page and above the keyboard. */
  footer?: ReactNode;
  /** Classes for the column of children, which are 16 points apart. */
  className?: string;
}

/** A scrolling page that stays clear of the keyboard, and keeps a readable width on a tablet. */
export function FormScroll({
  children,
  footer,
  className,
  refreshControl,
}: FormScrollProps): ReactElement {
  // KeyboardAvoidingView has to be told how far down the window it starts.
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      className="flex-1 bg-page"
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} className="flex-1">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerClassName="grow"
        >
          <View className={twMerge(COLUMN, 'grow gap-4 pb-8 pt-4', className)}>{children}</View>
        </ScrollView>
        {footer ? (
          <View className="border-t border-line bg-card">
            <View className={`${COLUMN} gap-2 py-3`}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
