import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

interface QuantityProblemProps {
  message: string;
  /** The nearest quantity that can be ordered. */
  mended: number;
  onMend: (qty: number) => void;
}

export function QuantityProblem({ message, mended, onMend }: QuantityProblemProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5 rounded-xl bg-bad-tint pl-3 pr-1">
      <Icon name="alert-circle" size={16} tone="bad" />
      <Text role="alert" variant="caption" tone="bad" className="flex-1 py-1 font-semibold">
        {message}
      </Text>
      <Button
        variant="quiet"
        compact
        label={t('product.use', { count: mended })}
        onPress={() => onMend(mended)}
      />
    </View>
  );
}
