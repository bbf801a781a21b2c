import type { OrderState, Role } from '@b2b/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMember } from '../../context/MemberContext';
import { useListOrdersInfiniteQuery } from '../../services/orderApi';

const waitsFor: Partial<Record<Role, OrderState>> = {
  admin: 'pending_approval',
  staff: 'submitted',
};

/** How many orders wait for this member: to be approved, or to be confirmed. */
export function useOrdersBadge(): number {
  const state = waitsFor[useMember().role];
  const request = state ? { query: { state: [state], pageSize: 1 } } : skipToken;
  return useListOrdersInfiniteQuery(request).currentData?.pages[0].total ?? 0;
}
