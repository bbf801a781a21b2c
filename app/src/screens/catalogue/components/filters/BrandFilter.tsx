import { limits, type SearchReply } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckRow } from '../../../../components/CheckRow';
import { SearchBox } from '../../../../components/SearchBox';
import { Text } from '../../../../components/Text';
import { brandToggled } from '../../../../features/search';
import { useFormat } from '../../../../hooks/useFormat';
import type { SearchParams } from '../../../../hooks/useProductSearch';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useProbeSearchQuery } from '../../../../services/productApi';
import { ShortList } from './ShortList';

interface BrandFilterProps {
  facet: SearchReply['facets']['brands'];
  params: SearchParams;
}

/** The facet holds only the largest brands, so the finder asks the server. */
export function BrandFilter({ facet, params }: BrandFilterProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => state.search.filters.brands);
  const [text, setText] = useState('');
  const findBrand = text.trim();
  const { data: found } = useProbeSearchQuery(
    { query: { ...params, brand: [], findBrand, pageSize: 1 } },
    { skip: findBrand === '' },
  );
  const brands = findBrand && found ? found.facets.brands : facet;
  return (
    <View className="gap-1.5">
      <Text variant="label">{t('filters.brand')}</Text>
      {(facet.length > 0 || text !== '') && (
        <SearchBox
          value={text}
          onChangeText={setText}
          placeholder={t('filters.findBrand')}
          maxLength={limits.shortTextLength}
        />
      )}
      <ShortList
        rows={brands}
        isChosen={({ name }) => chosen.includes(name)}
        renderRow={({ name, count }) => (
          <CheckRow
            key={name}
            label={name}
            trailing={format.integer(count)}
            checked={chosen.includes(name)}
            onChange={() => dispatch(brandToggled(name))}
          />
        )}
      />
      {brands.length === 0 && (
        <Text tone="muted">{t(findBrand ? 'kit.nothingFound' : 'filters.none')}</Text>
      )}
    </View>
  );
}
