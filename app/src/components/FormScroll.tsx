import type { ReactElement, ReactNode } from 'react';
import { type FlatListProps, ScrollView, View, type ScrollViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { SpacedList } from './SpacedList';

const COLUMN = 'w-full max-w-[680px] self-center px-4';

interface FormScrollProps extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  /** Stays in view below the page and above the keyboard. */
  footer?: ReactNode;
  /** Classes for the column of children, which are 16 points apart. */
  className?: string;
}

function Footer({ footer }: FormScrollProps): ReactNode {
  return footer ? (
    <View className="border-t border-line bg-card">
      <View className={`${COLUMN} gap-2 py-3`}>{footer}</View>
    </View>
  ) : null;
}

/** A scrolling page that keeps a readable width on a tablet. */
export function FormScroll({
  children,
  footer,
  className,
  refreshControl,
}: FormScrollProps): ReactElement {
  return (
    <View className="flex-1">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerClassName="grow"
      >
        <View className={twMerge(COLUMN, 'grow gap-4 pb-8 pt-4', className)}>{children}</View>
      </ScrollView>
      <Footer footer={footer} />
    </View>
  );
}

/** The same page for hundreds of rows, of which it draws those near the screen. */
export function FormList<Row>({
  footer,
  ...list
}: FlatListProps<Row> & Pick<FormScrollProps, 'footer'>): ReactElement {
  return (
    <View className="flex-1">
      <SpacedList
        // Android would take the focus from an input that it clips.
        removeClippedSubviews={false}
        windowSize={7}
        contentContainerClassName={`${COLUMN} pb-8 pt-4`}
        {...list}
      />
      <Footer footer={footer} />
    </View>
  );
}
