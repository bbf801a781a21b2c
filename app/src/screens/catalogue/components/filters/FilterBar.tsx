import type { SearchReply } from '@b2b/domain';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/Chip';
import { ChipRow } from '../../../../components/ChipRow';
import { useMember } from '../../../../context/MemberContext';
import {
  brandToggled,
  categoryChosen,
  type FilterFlag,
  flagToggled,
} from '../../../../features/search';
import type { SearchParams } from '../../../../hooks/useProductSearch';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { type Facet, FilterSheet } from './FilterSheet';

const customerFlags: FilterFlag[] = ['inStock', 'contract', 'bought'];
const staffFlags: FilterFlag[] = ['inStock', 'includeArchived'];

const Chips = memo(({ onOpen }: { onOpen: (facet: Facet) => void }): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { category, brands, flags } = useAppSelector(state => state.search.filters);
  const offered = useMember().role === 'staff' ? staffFlags : customerFlags;

  const chosen = (name: string, remove: () => void): ReactElement => (
    <Chip
      key={name}
      selected
      label={name}
      trailingIcon="close"
      aria-label={t('filters.remove', { name })}
      onPress={remove}
    />
  );
  const opener = (facet: Facet): ReactElement => (
    <Chip label={t(`filters.${facet}`)} trailingIcon="chevron-down" onPress={() => onOpen(facet)} />
  );

  return (
    <ChipRow>
      {category && chosen(category.name, () => dispatch(categoryChosen(null)))}
      {brands.map(brand => chosen(brand, () => dispatch(brandToggled(brand))))}
      {opener('category')}
      {opener('brand')}
      {offered.map(flag => (
        <Chip
          key={flag}
          label={t(`filters.flags.${flag}`)}
          selected={flags.includes(flag)}
          onPress={() => dispatch(flagToggled(flag))}
        />
      ))}
    </ChipRow>
  );
});

interface FilterBarProps {
  params: SearchParams;
  reply: SearchReply | undefined;
}

export function FilterBar({ params, reply }: FilterBarProps): ReactElement {
  const [opened, setOpened] = useState<Facet>();
  return (
    <>
      <Chips onOpen={setOpened} />
      {opened && (
        <FilterSheet
          first={opened}
          params={params}
          reply={reply}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
