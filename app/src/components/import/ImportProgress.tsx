import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Spinner } from '../Spinner';
import { Text } from '../Text';
import type { ImportState } from './useImport';

/** The bar follows the upload. The server's own work has no known length, so it gets a spinner. */
export function ImportProgress({
  dryRun,
  sent,
}: NonNullable<ImportState['progress']>): ReactElement {
  const { t } = useTranslation();
  const percent = Math.floor(sent * 100);
  const serverStep = dryRun ? 'imports.checking' : 'imports.saving';
  const label = t(percent < 100 ? 'imports.sending' : serverStep);
  return (
    <View className="min-h-12 justify-center gap-2">
      <View className="flex-row items-center gap-2">
        <Spinner />
        <Text variant="strong" aria-live="polite" className="flex-1">
          {label}
        </Text>
      </View>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        className="h-1.5 overflow-hidden rounded-full bg-raised"
      >
        <View className="h-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
