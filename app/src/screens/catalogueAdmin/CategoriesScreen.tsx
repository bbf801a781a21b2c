import type { Category } from '@b2b/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SearchBox } from '../../components/SearchBox';
import { Screen } from '../../navigation/Screen';
import { useListCategoriesQuery } from '../../services/categoryApi';
import { categoryRows } from '../../utils/categoryRows';
import { CategorySheet } from './components/CategorySheet';

const INDENT = 20;

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListCategoriesQuery();
  const [text, setText] = useState('');
  const [sheet, setSheet] = useState<{ category?: Category }>();
  const rows = useMemo(() => categoryRows(query.data?.items ?? []), [query.data]);
  const wanted = text.trim().toLowerCase();
  const empty = wanted ? (
    <EmptyState icon="magnify-close" title={t('kit.nothingFound')} />
  ) : (
    <EmptyState
      icon="file-tree"
      title={t('catalogueAdmin.noCategories')}
      hint={t('catalogueAdmin.noCategoriesHint')}
    />
  );
  return (
    <Screen title={t('catalogueAdmin.categories')}>
      <SearchBox
        value={text}
        onChangeText={setText}
        placeholder={t('catalogueAdmin.findCategory')}
        className="mx-4 mt-4"
      />
      <QueryView query={query}>
        {() => (
          <FlatList
            data={rows.filter(({ path }) => path.toLowerCase().includes(wanted))}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow px-2 pb-24 pt-2"
            ListEmptyComponent={empty}
            renderItem={({ item: category }) => (
              <View style={{ paddingLeft: INDENT * (wanted ? 0 : category.above.length) }}>
                <ListRow
                  icon={category.parentId ? 'folder-outline' : 'folder'}
                  title={wanted ? category.path : category.name}
                  onPress={() => setSheet({ category })}
                />
              </View>
            )}
          />
        )}
      </QueryView>
      <AddButton label={t('catalogueAdmin.addCategory')} onPress={() => setSheet({})} />
      {sheet && <CategorySheet {...sheet} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
