import { type OrderState, orderStates } from '@b2b/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { useMember } from '../../context/MemberContext';
import { useSelection } from '../../navigation/pane';
import { Screen } from '../../navigation/Screen';
import { useListOrdersInfiniteQuery } from '../../services/orderApi';
import { OrderCard } from './components/OrderCard';

type Filter = OrderState | 'open' | 'allStates';
type Scope = 'mine' | 'all';

const openStates: OrderState[] = ['submitted', 'confirmed', 'shipped'];
const customerFilters: Filter[] = [
  'allStates',
  ...orderStates.filter(state => state !== 'rejected'),
  'rejected',
];
const staffFilters: Filter[] = ['open', ...openStates, 'delivered', 'cancelled', 'allStates'];

function statesOf(filter: Filter): OrderState[] {
  if (filter === 'allStates') return [];
  return filter === 'open' ? openStates : [filter];
}

/** A customer's orders, newest first. For staff it is the fulfilment queue, oldest first. */
export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useMember();
  const navigation = useNavigation();
  const selection = useSelection();
  const isStaff = role === 'staff';
  const filters = isStaff ? staffFilters : customerFilters;
  const [filter, setFilter] = useState(filters[0]);
  const [scope, setScope] = useState<Scope>('all');

  const state = statesOf(filter);
  const isQueue = isStaff && openStates.includes(state[0]);
  const query = useListOrdersInfiniteQuery({
    query: {
      ...(state.length > 0 && { state }),
      ...(scope === 'mine' && { scope }),
      ...(isQueue && { sort: 'oldest' }),
    },
  });

  function showAll(): void {
    setFilter('allStates');
    setScope('all');
  }

  const empty =
    filter === filters[0] && scope === 'all' ? (
      <EmptyState
        icon="truck-outline"
        title={t(isStaff ? 'orders.emptyQueue' : 'orders.empty')}
        hint={t(isStaff ? 'orders.emptyQueueHint' : 'orders.emptyHint')}
      />
    ) : (
      <EmptyState
        icon="filter-outline"
        title={t('orders.noneMatch')}
        actions={[{ label: t('orders.showAll'), onPress: showAll }]}
      />
    );

  return (
    <Screen title={t(isStaff ? 'shell.tabs.fulfilment' : 'shell.tabs.orders')}>
      <ChipRow className="pt-2">
        {role === 'admin' && (
          <>
            {(['all', 'mine'] as const).map(option => (
              <Chip
                key={option}
                label={t(option === 'mine' ? 'orders.mine' : 'common.all')}
                selected={option === scope}
                onPress={() => setScope(option)}
              />
            ))}
            <View className="h-6 w-px bg-field" />
          </>
        )}
        {filters.map(option => (
          <Chip
            key={option}
            label={
              option === 'open' || option === 'allStates'
                ? t(`orders.${option}`)
                : t(`common.orderStates.${option}`)
            }
            selected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      <PagedList
        query={query}
        empty={empty}
        extraData={selection.id}
        contentContainerClassName="grow p-4 pt-2"
        renderItem={order => (
          <OrderCard
            order={order}
            selected={order.id === selection.id}
            onPress={() => navigation.navigate('Order', { id: order.id })}
          />
        )}
      />
    </Screen>
  );
}
