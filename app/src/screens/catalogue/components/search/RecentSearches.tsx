import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../../components/Chip';
import { ChipRow } from '../../../../components/ChipRow';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { recentForgotten, searchTyped } from '../../../../features/search';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';

export function RecentSearches(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recent = useAppSelector(state => state.search.recent);
  return (
    <View>
      <Text variant="label">{t('search.recent')}</Text>
      <View className="-mx-4 flex-row items-center pr-1">
        <ChipRow className="flex-1">
          {recent.map(typed => (
            <Chip
              key={typed}
              icon="history"
              label={typed}
              aria-label={t('search.searchAgain', { typed })}
              onPress={() => dispatch(searchTyped(typed))}
            />
          ))}
        </ChipRow>
        <IconButton
          icon="trash-can-outline"
          label={t('search.forgetRecent')}
          onPress={() => dispatch(recentForgotten())}
        />
      </View>
    </View>
  );
}
