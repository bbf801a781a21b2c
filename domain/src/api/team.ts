import { z } from 'zod';
import { reportAs } from '../problems';
import { roles } from '../roles';
import { type Endpoint, managers } from './endpoint';
import { amountField, emailField, idField, pageParams } from './fields';
import { id, instant, money, nothing, pageOf } from './replies';

export const locales = ['en', 'de'] as const;
export type Locale = (typeof locales)[number];

export const memberSchema = z.object({
  id,
  companyId: id,
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  role: z.enum(roles),
  orderLimit: money.nullable(),
  active: z.boolean(),
  locale: z.enum(locales),
});
export type Member = z.infer<typeof memberSchema>;

const teamMemberSchema = memberSchema.extend({
  /** A reset link that can still be used. It has no issuer if the command line made it. */
  resetLink: z.object({ issuedByName: z.string().nullable(), expiresAt: instant }).nullable(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

const inviteSchema = z.object({
  id,
  companyId: id,
  email: z.string(),
  role: z.enum(roles),
  orderLimit: money.nullable(),
  issuedByName: z.string(),
  expiresAt: instant,
  expired: z.boolean(),
});
export type Invite = z.infer<typeof inviteSchema>;

/** Only a hash of the token is stored, so a link can be shown just once. */
const issuedLinkSchema = z.object({ id, token: z.string(), url: z.string(), expiresAt: instant });
export type IssuedLink = z.infer<typeof issuedLinkSchema>;

/** Staff may name any company; without one, it is the caller's own. */
export const companyPageQuery = z.object({ companyId: idField.optional(), ...pageParams });

export const teamEndpoints = {
  listMembers: {
    summary: "A company's members",
    method: 'GET',
    path: '/members',
    access: managers,
    query: companyPageQuery,
    reply: pageOf(teamMemberSchema),
  },
  updateMember: {
    summary: "Changes a member's role or limit, or deactivates or reactivates them",
    method: 'PATCH',
    path: '/members/:id',
    access: managers,
    body: z.object({
      role: z.enum(roles).optional(),
      orderLimit: amountField.nullish(),
      active: z.boolean().optional(),
    }),
    reply: memberSchema,
  },
  createResetLink: {
    summary: 'Issues a single-use password reset link that lasts 24 hours',
    method: 'POST',
    path: '/members/:id/reset-link',
    access: managers,
    reply: issuedLinkSchema,
  },
  listInvites: {
    summary: "A company's unused invites",
    method: 'GET',
    path: '/invites',
    access: managers,
    query: companyPageQuery,
    reply: pageOf(inviteSchema),
  },
  createInvite: {
    summary: 'Issues a single-use invite that lasts 7 days, in place of any to the same address',
    method: 'POST',
    path: '/invites',
    access: managers,
    body: z
      .object({
        email: emailField,
        role: z.enum(roles),
        orderLimit: amountField.nullish(),
        companyId: idField.optional(),
      })
      .refine(
        invite => invite.role !== 'buyer' || invite.orderLimit !== undefined,
        reportAs('required', 'orderLimit'),
      ),
    reply: issuedLinkSchema,
  },
  revokeInvite: {
    summary: 'Revokes an invite',
    method: 'DELETE',
    path: '/invites/:id',
    access: managers,
    reply: nothing,
  },
} as const satisfies Record<string, Endpoint>;
