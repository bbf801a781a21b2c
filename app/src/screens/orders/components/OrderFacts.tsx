import type { Order } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Facts } from '../../../components/Facts';
import { useMember } from '../../../context/MemberContext';
import { addressText } from '../../../utils/addressText';

export function OrderFacts({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const isStaff = useMember().role === 'staff';
  const rows = [
    { label: t('orders.customer'), value: isStaff && order.companyName },
    { label: t('orders.address'), value: `${order.address.label}\n${addressText(order.address)}` },
    { label: t('orders.poRef'), value: order.poRef },
    { label: t('orders.note'), value: order.note },
  ];
  return <Facts rows={rows} />;
}
