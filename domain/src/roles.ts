export const roles = ['admin', 'buyer', 'staff'] as const;
export type Role = (typeof roles)[number];

export interface Actor {
  id: string;
  companyId: string;
  role: Role;
}

/** Who an order or an RFQ belongs to. */
export interface Ownership {
  companyId: string;
  memberId: string;
}

/** What a record's owner must match for this member to read it. Staff read everything. */
export function readableBy(actor: Actor): Partial<Ownership> {
  if (actor.role === 'staff') return {};
  return actor.role === 'admin' ? { companyId: actor.companyId } : { memberId: actor.id };
}

export function mayRead(actor: Actor, owner: Ownership): boolean {
  const { companyId = owner.companyId, memberId = owner.memberId } = readableBy(actor);
  return companyId === owner.companyId && memberId === owner.memberId;
}

export const invitableRoles: Record<Role, readonly Role[]> = {
  admin: ['buyer', 'admin'],
  buyer: [],
  staff: ['admin', 'staff'],
};

export function mayIssueResetLink(issuer: Actor, member: Actor): boolean {
  if (issuer.role === 'staff') return member.role !== 'buyer';
  return issuer.role === 'admin' && issuer.companyId === member.companyId;
}
