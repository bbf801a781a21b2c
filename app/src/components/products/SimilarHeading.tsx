import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';

export function SimilarHeading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="pb-2.5 pt-2">
      <SectionTitle title={t('search.similar')} />
      <Text variant="caption">{t('search.similarHint')}</Text>
    </View>
  );
}
