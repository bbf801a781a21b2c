import type { Order, OrderEvent } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Card } from '../../../components/Card';
import { stateTones } from '../../../components/orders/badges';
import { Text } from '../../../components/Text';
import { useColours } from '../../../context/ThemeContext';
import { useFormat } from '../../../hooks/useFormat';
import { tones } from '../../../theme/tones';

const CENTRE = 10;

interface StepProps {
  event: OrderEvent;
  isFirst: boolean;
  isLatest: boolean;
}

/** Each step draws its own stretch of the line, so that it fits any height of text. */
function Marker({ event, isFirst, isLatest }: StepProps): ReactElement {
  const colours = useColours();
  const colour = colours[tones[stateTones[event.state]].colour];
  const [from, to] = [isFirst ? CENTRE : 0, isLatest ? CENTRE : '100%'];
  return (
    <View aria-hidden className="w-5">
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line x1={CENTRE} x2={CENTRE} y1={from} y2={to} stroke={colours.field} strokeWidth={2} />
        {isLatest && (
          <Circle
            cx={CENTRE}
            cy={CENTRE}
            r={9}
            fill={colours.card}
            stroke={colour}
            strokeWidth={2}
          />
        )}
        <Circle cx={CENTRE} cy={CENTRE} r={5} fill={colour} />
      </Svg>
    </View>
  );
}

function Step(step: StepProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { state, at, byName: name, trackingNo, reason } = step.event;
  const isApproval = state === 'submitted' && !step.isFirst;
  return (
    <View role="listitem" className="flex-row gap-3">
      <Marker {...step} />
      <View className={`flex-1 ${step.isLatest ? 'pb-0' : 'pb-4'}`}>
        <Text variant="strong">{t(`common.orderStates.${state}`)}</Text>
        <Text variant="caption">
          {`${t(isApproval ? 'orders.approvedBy' : 'orders.by', { name })} · ${format.instant(at)}`}
        </Text>
        {trackingNo ? (
          <View className="pt-1">
            <Text variant="label">{t('orders.trackingNo')}</Text>
            <Text variant="strong" selectable>
              {trackingNo}
            </Text>
          </View>
        ) : null}
        {reason ? <Text className="pt-1">{reason}</Text> : null}
      </View>
    </View>
  );
}

/** Who did what to an order, and when. */
export function Timeline({ events }: Pick<Order, 'events'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View role="list" aria-label={t('orders.timeline')}>
        {events.map((event, index) => (
          <Step
            key={event.state}
            event={event}
            isFirst={index === 0}
            isLatest={index === events.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}
