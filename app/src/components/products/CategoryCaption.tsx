import type { CategoryNode } from '@b2b/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useListCategoriesQuery } from '../../services/categoryApi';
import { categoryRows } from '../../utils/categoryRows';
import { Text } from '../Text';
import { Highlighted } from './Highlighted';

const namesById = createSelector(
  [(tree: { items: CategoryNode[] }) => tree.items],
  nodes => new Map(categoryRows(nodes).map(({ id, name }) => [id, name])),
);

/** Keeps its line while the name loads, so that the list does not jump. */
export function CategoryCaption({ id, words }: { id: string; words: string }): ReactElement {
  const { data: tree } = useListCategoriesQuery(undefined, { refetchOnMountOrArgChange: false });
  return (
    <Text variant="caption" numberOfLines={1} className="min-h-[18px]">
      <Highlighted text={(tree && namesById(tree).get(id)) ?? ''} words={words} />
    </Text>
  );
}
