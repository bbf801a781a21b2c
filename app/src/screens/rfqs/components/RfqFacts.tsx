import type { Rfq } from '@b2b/domain';
import type { ReactElement } from 'react';
import { Facts } from '../../../components/Facts';
import { dotted } from '../../../utils/dotted';
import { useWording } from '../wording';
import { RfqStateBadge } from './RfqStateBadge';

export function RfqFacts({ rfq }: { rfq: Rfq }): ReactElement {
  const { t, format, isStaff } = useWording();
  const { accepted, closed } = rfq;
  return (
    <Facts
      rows={[
        { label: t('rfqs.state'), value: <RfqStateBadge state={rfq.state} /> },
        { label: t('rfqs.customer'), value: isStaff && rfq.companyName },
        { label: t('rfqs.neededBy'), value: format.day(rfq.neededBy) },
        {
          label: t('rfqs.askedBy'),
          value: dotted(rfq.createdByName, format.instant(rfq.createdAt)),
        },
        { label: t('rfqs.note'), value: rfq.note },
        {
          label: t('rfqs.acceptedBy'),
          value: accepted && dotted(accepted.byName, format.instant(accepted.at)),
        },
        {
          label: t('rfqs.order'),
          value: rfq.order && dotted(rfq.order.number, t(`common.orderStates.${rfq.order.state}`)),
        },
        {
          label: t('rfqs.closedBy'),
          value: closed && dotted(closed.byName, format.instant(closed.at)),
        },
        { label: t('rfqs.reason'), value: closed?.reason },
      ]}
    />
  );
}
