import { type FoundItem, limits } from '@b2b/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, Keyboard, type TextInput, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SearchBox } from '../../components/SearchBox';
import { useMember } from '../../context/MemberContext';
import { searchTyped, searchUsed } from '../../features/search';
import { queryOf, type SearchParams, useProductSearch } from '../../hooks/useProductSearch';
import { useSearchKeys } from '../../hooks/useSearchKeys';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { Screen } from '../../navigation/Screen';
import { CatalogueAdminActions } from '../catalogueAdmin/components/CatalogueAdminActions';
import { FilterBar } from './components/filters/FilterBar';
import { CartPill } from './components/search/CartPill';
import { RecentSearches } from './components/search/RecentSearches';
import { ResultList } from './components/search/ResultList';
import { ResultsBar } from './components/search/ResultsBar';
import { useTypeAnywhere } from './useTypeAnywhere';

function useNarrowing(): SearchParams {
  const filters = useAppSelector(state => state.search.filters);
  const sort = useAppSelector(state => state.search.sort);
  return useMemo(
    () => ({
      categoryId: filters.category?.id,
      brand: filters.brands,
      ...Object.fromEntries(filters.flags.map(flag => [flag, true])),
      sort: sort === 'relevance' ? undefined : sort,
    }),
    [filters, sort],
  );
}

export function CatalogueScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isStaff = useMember().role === 'staff';
  const text = useAppSelector(state => state.search.text);
  const showsRecent = useAppSelector(state => text === '' && state.search.recent.length > 0);
  const search = useProductSearch(text, useNarrowing());
  const list = useRef<FlatList<FoundItem>>(null);
  const box = useRef<TextInput>(null);
  useTypeAnywhere(box);

  const remember = useCallback(
    () => dispatch((_, getState) => void dispatch(searchUsed(queryOf(getState().search.text)))),
    [dispatch],
  );
  const open = useCallback(
    ({ id }: FoundItem) => {
      remember();
      if (Keyboard.isVisible()) Keyboard.dismiss();
      navigation.navigate('Product', { id });
    },
    [navigation, remember],
  );
  const keys = useSearchKeys({
    text,
    rows: search.results?.rows ?? [],
    includeArchived: isStaff,
    onChangeText: typed => dispatch(searchTyped(typed)),
    onChoose: open,
    onSubmit: remember,
    onMove: index => list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: false }),
  });

  return (
    <Screen title={t(isStaff ? 'shell.tabs.catalogueAdmin' : 'shell.tabs.catalogue')}>
      {isStaff && (
        <View className="px-4 pt-3">
          <CatalogueAdminActions />
        </View>
      )}
      <View className="flex-row gap-2 px-4 pb-1 pt-3">
        <SearchBox
          ref={box}
          aria-label={t('search.label')}
          placeholder={t('search.placeholder')}
          maxLength={limits.queryLength}
          busy={search.slow}
          className="flex-1"
          {...keys.boxProps}
        />
        {!isStaff && (
          <IconButton
            variant="tinted"
            icon="playlist-plus"
            label={t('pastedList.title')}
            onPress={() => navigation.navigate('FindList')}
          />
        )}
      </View>
      <FilterBar params={search.params} reply={search.results?.reply} />
      {search.results && <ResultsBar results={search.results} />}
      <ResultList
        ref={list}
        search={search}
        activeId={keys.activeId}
        header={showsRecent ? <RecentSearches /> : null}
        onOpen={open}
        onAdd={remember}
      />
      {!isStaff && <CartPill />}
    </Screen>
  );
}
