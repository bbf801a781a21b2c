import type { Rfq } from '@b2b/domain';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useMember } from '../../../context/MemberContext';
import { useOpen } from '../../../navigation/useOpen';
import { useWording } from '../wording';
import { verdictText } from './verdictText';

const QUOTE_NUMBER = /\b(Q\d+)\b/;

export function Verdict({ rfq, className }: { rfq: Rfq; className?: string }): ReactElement {
  const wording = useWording();
  const member = useMember();
  const open = useOpen();
  const { order } = rfq;
  const opensOrder = order && (member.role !== 'buyer' || order.placedBy === member.id);
  const action = opensOrder
    ? { label: wording.t('quotes.verdict.openOrder'), onPress: () => open.order(order.id) }
    : undefined;
  return (
    <Notice tone={rfq.state === 'accepted' ? 'good' : 'accent'} {...{ action, className }}>
      {verdictText(rfq, wording)
        .split(QUOTE_NUMBER)
        .map((part, index) => (
          <Text key={index} className={index % 2 ? 'font-extrabold' : undefined}>
            {part}
          </Text>
        ))}
    </Notice>
  );
}
