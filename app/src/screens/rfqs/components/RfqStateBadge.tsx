import type { RfqState } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import type { Tone } from '../../../theme/tones';

const stateTones: Record<RfqState, Tone> = {
  open: 'warning',
  quoted: 'accent',
  accepted: 'good',
  closed: 'neutral',
  expired: 'bad',
};

export function RfqStateBadge({ state }: { state: RfqState }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`rfqs.states.${state}`)} tone={stateTones[state]} />;
}
