import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

interface SkeletonListProps {
  rows?: number;
  withImage?: boolean;
  className?: string;
}

export function SkeletonList({ rows = 6, withImage, className }: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('kit.loading')}
      className={twMerge('shrink gap-2.5 overflow-hidden p-4', className)}
    >
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row} className="flex-row gap-3">
          {withImage && <Skeleton className="size-16 rounded-xl" />}
          <View className="flex-1 gap-2.5">
            <Skeleton className="w-4/5" />
            <Skeleton className="h-3 w-1/2" />
            <Skeleton className="w-1/4" />
          </View>
        </Card>
      ))}
    </View>
  );
}
