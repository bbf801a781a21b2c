import type { Rfq } from '@b2b/domain';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useWording } from '../wording';
import { verdictText } from './verdictText';

const QUOTE_NUMBER = /\b(Q\d+)\b/;

export function Verdict({ rfq, className }: { rfq: Rfq; className?: string }): ReactElement {
  const wording = useWording();
  return (
    <Notice tone={rfq.state === 'accepted' ? 'good' : 'accent'} className={className}>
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
