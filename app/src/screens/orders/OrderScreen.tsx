import { awaitsShipping, type Order, type OrderLine, type OrderState } from '@b2b/domain';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { BackorderBadge, StateBadge } from '../../components/orders/badges';
import { rowsOf } from '../../components/orders/lineRows';
import { QuoteHeading } from '../../components/orders/QuoteHeading';
import { TotalsTable } from '../../components/orders/TotalsTable';
import { QueryView } from '../../components/QueryView';
import { SpacedList } from '../../components/SpacedList';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useMember } from '../../context/MemberContext';
import { useFormat } from '../../hooks/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { useGetOrderQuery } from '../../services/orderApi';
import { OrderActions } from './components/OrderActions';
import { OrderFacts } from './components/OrderFacts';
import { Timeline } from './components/Timeline';

function LineCard({ line, state }: { line: OrderLine; state: OrderState }): ReactElement {
  const format = useFormat();
  const quantity = format.quantity(line.qty, line.unit);
  return (
    <Card className="gap-0.5" frameClassName={line.quoteId ? 'border-l-4 border-l-accent' : ''}>
      <Text variant="heading">{line.name}</Text>
      {line.sku ? <Text variant="label">{line.sku}</Text> : null}
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text tone="muted">{`${quantity} × ${format.money(line.unitPrice)}`}</Text>
        {awaitsShipping(state) && <BackorderBadge line={line} />}
        <Text variant="heading" className="grow text-right">
          {format.money(line.lineTotal)}
        </Text>
      </View>
    </Card>
  );
}

function OrderDetail({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = useMemo(() => rowsOf(order), [order]);
  return (
    <>
      <SpacedList
        // The page holds no control, so a keyboard needs this to scroll it.
        tabIndex={0}
        data={rows}
        contentContainerClassName="w-full max-w-[680px] self-center p-4"
        ListHeaderComponent={
          <View className="gap-4">
            <View className="flex-row flex-wrap items-center justify-between gap-2">
              <Text variant="display" testID="order-total">
                {format.money(order.total)}
              </Text>
              <StateBadge state={order.state} />
            </View>
            <OrderFacts order={order} />
            <SectionTitle title={t('orders.timeline')} />
            <Timeline events={order.events} />
            <SectionTitle title={t('orders.lines', { count: order.lineCount })} />
          </View>
        }
        renderItem={({ item }) =>
          'quote' in item ? (
            <QuoteHeading quote={item.quote} />
          ) : (
            <LineCard line={item.line} state={order.state} />
          )
        }
        ListFooterComponent={
          <Card>
            <TotalsTable totals={order} />
          </Card>
        }
      />
      <OrderActions order={order} />
    </>
  );
}

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactElement {
  const { t } = useTranslation();
  const tab = useMember().role === 'staff' ? 'fulfilment' : 'orders';
  const query = useGetOrderQuery({ params: { id: route.params.id } });
  return (
    <Screen title={query.currentData?.number ?? t(`shell.tabs.${tab}`)}>
      <QueryView query={query}>{order => <OrderDetail key={order.id} order={order} />}</QueryView>
    </Screen>
  );
}
