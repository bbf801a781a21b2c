import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { Text } from '../../../../components/Text';
import { useMember } from '../../../../context/MemberContext';
import { filtersCleared } from '../../../../features/search';
import type { SearchResults } from '../../../../hooks/useProductSearch';
import { useRequestQuote } from '../../../../hooks/useRequestQuote';
import { useAppDispatch } from '../../../../hooks/useStore';

/** Says why nothing matches and what to do next; briefly where similar products follow. */
export function NoMatch({ results: { reply, params } }: { results: SearchResults }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestQuote = useRequestQuote();
  const isStaff = useMember().role === 'staff';
  const typed = params.q;

  const actions: ButtonProps[] = [];
  if (reply.filtersHideMatches) {
    actions.push({ label: t('search.clearFilters'), onPress: () => dispatch(filtersCleared()) });
  }
  if (!isStaff && (typed || !reply.filtersHideMatches)) {
    const lines = typed ? [{ freeText: typed, qty: 1 }] : [];
    actions.push({ label: t('product.requestQuote'), onPress: () => requestQuote(lines) });
  }

  function hint(): string {
    if (reply.filtersHideMatches) return t('search.filtersHide');
    if (!typed) return t(isStaff ? 'search.emptyForStaff' : 'search.emptyForBuyer');
    if (!isStaff) return t('search.askSupplier', { typed });
    return t(params.includeArchived ? 'search.checkSpelling' : 'search.checkArchived');
  }

  const title = t('search.noMatch');
  if (reply.similar.length === 0) {
    const icon = typed || reply.filtersHideMatches ? 'magnify-close' : 'package-variant';
    return <EmptyState icon={icon} title={title} hint={hint()} actions={actions} />;
  }
  return (
    <Card className="gap-1">
      <Text variant="heading">{title}</Text>
      <Text variant="caption">{hint()}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {actions.map(action => (
          <Button key={action.label} variant="outlined" compact className="mt-1.5" {...action} />
        ))}
      </View>
    </Card>
  );
}
