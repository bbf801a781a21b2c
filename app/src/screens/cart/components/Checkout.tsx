import { type Cart, cartSchema, endpoints, fieldProblem } from '@b2b/domain';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext';
import { detailsChanged, type OrderRequest } from '../../../features/cart';
import { placeOrder } from '../../../features/placeOrder';
import { Form } from '../../../forms/Form';
import { useForm } from '../../../forms/useForm';
import { useAppStore } from '../../../hooks/useStore';
import { useOpen } from '../../../navigation/useOpen';
import { hasCode, toApiError } from '../../../services/apiError';
import { useListAddressesQuery } from '../../../services/companyApi';
import { ChangesSheet } from './ChangesSheet';

interface CheckoutProps {
  cart: Cart;
  onPlaced: (orderId: string) => void;
  children: ReactNode;
}

/** The form that orders the cart. Its fields and its button stand anywhere among the children. */
export function Checkout({ cart, onPlaced, children }: CheckoutProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const open = useOpen();
  const { dispatch, getState, persistor } = useAppStore();
  const addresses = useListAddressesQuery().data?.items;
  const [initialValues] = useState(() => getState().cart.details);
  const [review, setReview] = useState<{ seen: Cart; current: Cart }>();
  // The cart behind the sheet may change again, but the buyer confirms what the sheet shows.
  const seen = review?.current ?? cart;
  const isEmpty = seen.lines.length === 0;

  async function send(request: OrderRequest): Promise<void> {
    try {
      const { id, number, state } = await dispatch(placeOrder(request, persistor.flush));
      toast(t(state === 'pending_approval' ? 'cart.sentForApproval' : 'cart.placed', { number }));
      onPlaced(id);
      open.order(id);
    } catch (error) {
      const current = cartSchema.safeParse(toApiError(error).details?.cart).data;
      setReview(current && { seen, current });
      // A lost connection is told by the notice above Retry.
      if (!current && !hasCode(error, 'offline')) throw error;
    }
  }

  const form = useForm({
    schema: endpoints.placeOrder.body,
    initialValues,
    // An empty cart offers only Retry, for the request that may be what emptied it.
    toInput: values =>
      isEmpty
        ? getState().cart.unanswered?.requests[0]
        : { ...values, fingerprint: seen.fingerprint },
    extraProblems: ({ addressId }) =>
      isEmpty || addresses?.some(({ id }) => id === addressId)
        ? []
        : [fieldProblem('addressId', { kind: 'required' })],
    onSubmit: send,
  });

  const { values, setFieldValue } = form;
  const firstAddressId = addresses?.[0]?.id;
  useEffect(() => void dispatch(detailsChanged(values)), [dispatch, values]);
  useEffect(() => {
    if (!values.addressId && firstAddressId) void setFieldValue('addressId', firstAddressId);
  }, [values.addressId, firstAddressId, setFieldValue]);

  return (
    <Form form={form}>
      {children}
      {review && <ChangesSheet {...review} onClose={() => setReview(undefined)} />}
    </Form>
  );
}
