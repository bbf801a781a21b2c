import { endpoints, type Order } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '../../../forms/fields';
import { FormSheet } from '../../../forms/FormSheet';
import { useForm } from '../../../forms/useForm';
import {
  useAdvanceOrderMutation,
  useCancelOrderMutation,
  useRejectOrderMutation,
} from '../../../services/orderApi';

interface StepSheetProps {
  order: Order;
  onClose: () => void;
}

export function EndOrderSheet({
  order: { id, number },
  action,
  onClose,
}: StepSheetProps & { action: 'reject' | 'cancel' }): ReactElement {
  const { t } = useTranslation();
  const [reject] = useRejectOrderMutation();
  const [cancel] = useCancelOrderMutation();
  const form = useForm({
    schema: endpoints[`${action}Order`].body,
    initialValues: { reason: '' },
    onSubmit: body => ({ reject, cancel })[action]({ params: { id }, body }).unwrap().then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t(`orders.questions.${action}`, { number })}
      submit={{ label: t(`orders.actions.${action}`), danger: true }}
      onClose={onClose}
    >
      <FormText name="reason" label={t('orders.reason')} hint={t('orders.reasonHint')} multiline />
    </FormSheet>
  );
}

export function ShipSheet({ order: { id, number }, onClose }: StepSheetProps): ReactElement {
  const { t } = useTranslation();
  const [advance] = useAdvanceOrderMutation();
  const form = useForm({
    schema: endpoints.advanceOrder.body,
    initialValues: { state: 'shipped', trackingNo: '' },
    onSubmit: body => advance({ params: { id }, body }).unwrap().then(onClose),
  });
  return (
    <FormSheet
      form={form}
      title={t('orders.questions.ship', { number })}
      submit={{ label: t('orders.actions.ship') }}
      onClose={onClose}
    >
      <FormText
        name="trackingNo"
        label={t('orders.trackingNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        submits
      />
    </FormSheet>
  );
}
