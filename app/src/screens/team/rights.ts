import { type FieldProblem, fieldProblem, type Member, type Money, type Role } from '@b2b/domain';

export interface RightsValues {
  role: Role;
  /** Null until it is stated: an empty amount must never pass for "no limit". */
  limitKind: 'amount' | 'none' | null;
  orderLimit: Money | null;
}

export function unstatedRights(role: Role): RightsValues {
  return { role, limitKind: null, orderLimit: null };
}

export function rightsOf({ role, orderLimit }: Member): RightsValues {
  if (role !== 'buyer') return unstatedRights(role);
  return { role, orderLimit, limitKind: orderLimit === null ? 'none' : 'amount' };
}

export function rightsInput({
  role,
  limitKind,
  orderLimit,
}: RightsValues): Pick<Member, 'role' | 'orderLimit'> {
  return { role, orderLimit: role === 'buyer' && limitKind !== 'none' ? (orderLimit ?? '') : null };
}

export function rightsProblems({ role, limitKind }: RightsValues): FieldProblem[] {
  return role === 'buyer' && !limitKind ? [fieldProblem('limitKind', { kind: 'required' })] : [];
}
