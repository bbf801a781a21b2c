import { z } from 'zod';
import { limits } from '../limits';
import { admins, anyMember, type Endpoint, staff } from './endpoint';
import { code, optionalText, pageParams, shortTextField, text } from './fields';
import { id, instant, nothing, pageOf } from './replies';
import { companyPageQuery } from './team';

const companySchema = z.object({
  id,
  name: z.string(),
  vatId: z.string().nullable(),
  kind: z.enum(['customer', 'supplier']),
  createdAt: instant,
});
export type Company = z.infer<typeof companySchema>;

export const addressSchema = z.object({
  id,
  label: z.string(),
  lines: z.string(),
  city: z.string(),
  postcode: z.string(),
  country: z.string(),
});
export type Address = z.infer<typeof addressSchema>;

const companyBody = z.object({ name: shortTextField, vatId: optionalText(limits.shortTextLength) });

const addressBody = z.object({
  label: shortTextField,
  lines: shortTextField,
  city: shortTextField,
  // Some countries have none.
  postcode: text(limits.shortTextLength),
  country: code(/^[A-Z]{2}$/, 'country'),
});

export const companyEndpoints = {
  listCompanies: {
    summary: 'Customer companies, by name',
    method: 'GET',
    path: '/companies',
    access: staff,
    query: z.object({ q: text(limits.shortTextLength).default(''), ...pageParams }),
    reply: pageOf(companySchema),
  },
  getCompany: {
    summary: 'One customer company',
    method: 'GET',
    path: '/companies/:id',
    access: staff,
    reply: companySchema,
  },
  createCompany: {
    summary: 'Creates a customer company',
    method: 'POST',
    path: '/companies',
    access: staff,
    body: companyBody,
    reply: companySchema,
  },
  updateCompany: {
    summary: 'Edits a customer company',
    method: 'PATCH',
    path: '/companies/:id',
    access: staff,
    body: companyBody.partial(),
    reply: companySchema,
  },
  listAddresses: {
    summary: "A company's delivery addresses",
    method: 'GET',
    path: '/addresses',
    access: anyMember,
    query: companyPageQuery,
    reply: pageOf(addressSchema),
  },
  createAddress: {
    summary: 'Adds a delivery address',
    method: 'POST',
    path: '/addresses',
    access: admins,
    body: addressBody,
    reply: addressSchema,
  },
  updateAddress: {
    summary: 'Edits a delivery address; orders keep their own copy',
    method: 'PATCH',
    path: '/addresses/:id',
    access: admins,
    body: addressBody.partial(),
    reply: addressSchema,
  },
  deleteAddress: {
    summary: 'Deletes a delivery address',
    method: 'DELETE',
    path: '/addresses/:id',
    access: admins,
    reply: nothing,
  },
} as const satisfies Record<string, Endpoint>;
