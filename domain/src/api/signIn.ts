import { z } from 'zod';
import { isTimeZone } from '../dates';
import { limits } from '../limits';
import { reportAs } from '../problems';
import { roles } from '../roles';
import { anyMember, type Endpoint } from './endpoint';
import {
  code,
  emailField,
  optionalText,
  passwordField,
  shortTextField,
  text,
  tokenField,
  vatRateField,
} from './fields';
import { id, nothing, rate } from './replies';
import { locales, memberSchema } from './team';

const supplierSchema = z.object({
  id,
  name: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  vatRate: rate,
});
export type Supplier = z.infer<typeof supplierSchema>;

const profileSchema = memberSchema.extend({ companyName: z.string(), supplier: supplierSchema });
export type Profile = z.infer<typeof profileSchema>;

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  member: profileSchema,
});
export type Tokens = z.infer<typeof tokensSchema>;

const typedPassword = z.string().min(1).max(limits.shortTextLength);
const refreshBody = z.object({ refreshToken: tokenField });
const linkBody = z.object({ token: tokenField });

export const signInEndpoints = {
  health: {
    summary: 'Answers once the server is ready, search included',
    method: 'GET',
    path: '/health',
    access: 'guest',
    reply: z.object({ needsSetup: z.boolean() }),
  },
  setUp: {
    summary: 'Creates the supplier and its first staff member; works once',
    method: 'POST',
    path: '/setup',
    access: 'guest',
    body: linkBody.extend({
      companyName: shortTextField,
      name: shortTextField,
      email: emailField,
      password: passwordField,
      currency: code(/^[A-Z]{3}$/, 'currency'),
      timeZone: shortTextField.refine(isTimeZone, reportAs('time_zone')),
      vatRate: vatRateField,
      locale: z.enum(locales).optional(),
    }),
    reply: tokensSchema,
  },
  logIn: {
    summary: 'Signs in',
    method: 'POST',
    path: '/auth/login',
    access: 'guest',
    body: z.object({ email: shortTextField.toLowerCase(), password: typedPassword }),
    reply: tokensSchema,
  },
  refresh: {
    summary: 'Renews both tokens; the old refresh token works until a newer one has been used',
    method: 'POST',
    path: '/auth/refresh',
    access: 'guest',
    body: refreshBody,
    reply: tokensSchema,
  },
  logOut: {
    summary: 'Ends this sign-in',
    method: 'POST',
    path: '/auth/logout',
    access: 'guest',
    body: refreshBody,
    reply: nothing,
  },
  previewInvite: {
    summary: 'Shows what an invite is for',
    method: 'POST',
    path: '/auth/invites/preview',
    access: 'guest',
    body: linkBody,
    reply: z.object({ companyName: z.string(), role: z.enum(roles), email: z.string() }),
  },
  acceptInvite: {
    summary: 'Joins a company',
    method: 'POST',
    path: '/auth/invites/accept',
    access: 'guest',
    body: linkBody.extend({
      password: passwordField,
      name: text(limits.shortTextLength).optional(),
      locale: z.enum(locales).optional(),
    }),
    reply: tokensSchema,
  },
  previewReset: {
    summary: 'Shows whose password a reset link sets',
    method: 'POST',
    path: '/auth/reset/preview',
    access: 'guest',
    body: linkBody,
    reply: z.object({ name: z.string(), email: z.string() }),
  },
  resetPassword: {
    summary: "Sets a new password by a reset link, and ends the member's sign-ins",
    method: 'POST',
    path: '/auth/reset',
    access: 'guest',
    body: linkBody.extend({ password: passwordField }),
    reply: tokensSchema,
  },
  getProfile: {
    summary: 'The signed-in member',
    method: 'GET',
    path: '/me',
    access: anyMember,
    reply: profileSchema,
  },
  updateProfile: {
    summary: "Changes the member's name, phone or language",
    method: 'PATCH',
    path: '/me',
    access: anyMember,
    body: z.object({
      name: shortTextField.optional(),
      phone: optionalText(limits.shortTextLength),
      locale: z.enum(locales).optional(),
    }),
    reply: profileSchema,
  },
  changePassword: {
    summary: "Changes the password, and ends the member's other sign-ins",
    method: 'POST',
    path: '/me/password',
    access: anyMember,
    body: z.object({ currentPassword: typedPassword, password: passwordField }),
    reply: nothing,
  },
} as const satisfies Record<string, Endpoint>;
