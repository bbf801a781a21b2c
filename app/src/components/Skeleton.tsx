import type { ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';

/** A grey block in the place of something that is loading; `className` gives it its size. */
export function Skeleton({ className }: { className?: string }): ReactElement {
  return <View aria-hidden className={twMerge('h-4 rounded-lg bg-muted/15', className)} />;
}
