import { bareText, type SearchReply } from '@b2b/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '../../../../components/Icon';
import { SearchBox } from '../../../../components/SearchBox';
import { Text } from '../../../../components/Text';
import { categoryChosen, type Filters } from '../../../../features/search';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { useListCategoriesQuery } from '../../../../services/categoryApi';
import { categoryRows } from '../../../../utils/categoryRows';
import { CategoryRow } from './CategoryRow';
import { ROWS_AT_FIRST, ShortList } from './ShortList';

const MOST_FOUND = 30;

type Counted = SearchReply['facets']['categories'];

/** The facet gives the open path with its counts; the whole tree tells what else there is. */
export function CategoryFilter({ facet }: { facet: Counted }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosenId = useAppSelector(state => state.search.filters.category?.id);
  const { data: tree } = useListCategoriesQuery();
  const all = useMemo(() => categoryRows(tree?.items ?? []), [tree]);
  const branches = useMemo(() => new Set(all.map(({ parentId }) => parentId)), [all]);
  const [text, setText] = useState('');
  const sought = bareText(text);
  const counted = (id: string | null): Counted[number] | undefined =>
    facet.find(category => category.id === id);
  const isOpen = (id: string): boolean => facet.some(({ parentId }) => parentId === id);

  function choose(category: Filters['category'] | undefined): void {
    setText('');
    dispatch(categoryChosen(category ?? null));
  }

  function iconOf(id: string): IconName {
    if (isOpen(id)) return 'chevron-down';
    return branches.has(id) ? 'chevron-right' : 'circle-small';
  }

  /** A level too long to read through starts with its largest categories. */
  function level(parentId: string | null, depth: number): ReactElement {
    const rows = facet.filter(category => category.parentId === parentId);
    if (rows.length > ROWS_AT_FIRST) rows.sort((a, b) => b.count - a.count);
    return (
      <ShortList
        rows={rows}
        isChosen={({ id }) => id === chosenId || isOpen(id)}
        renderRow={category => (
          <View key={category.id}>
            <CategoryRow
              name={category.name}
              count={category.count}
              icon={iconOf(category.id)}
              depth={depth}
              chosen={category.id === chosenId}
              onPress={() => choose(category.id === chosenId ? counted(parentId) : category)}
            />
            {isOpen(category.id) && level(category.id, depth + 1)}
          </View>
        )}
      />
    );
  }

  function found(): ReactElement {
    const matches = all.filter(({ name }) => bareText(name).includes(sought));
    return (
      <View>
        {matches.slice(0, MOST_FOUND).map(node => (
          <CategoryRow
            key={node.id}
            name={node.name}
            trail={node.above.length > 0 ? node.path : undefined}
            count={counted(node.id)?.count}
            icon={iconOf(node.id)}
            chosen={node.id === chosenId}
            onPress={() => choose(node)}
          />
        ))}
        {matches.length === 0 && <Text tone="muted">{t('kit.nothingFound')}</Text>}
        {matches.length > MOST_FOUND && (
          <Text tone="muted">{t('search.narrowDown', { count: matches.length - MOST_FOUND })}</Text>
        )}
      </View>
    );
  }

  return (
    <View className="gap-1.5">
      <Text variant="label">{t('filters.category')}</Text>
      {all.length > ROWS_AT_FIRST && (
        <SearchBox value={text} onChangeText={setText} placeholder={t('filters.findCategory')} />
      )}
      {sought ? found() : level(null, 0)}
      {!sought && facet.length === 0 && <Text tone="muted">{t('filters.none')}</Text>}
    </View>
  );
}
