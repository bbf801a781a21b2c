import Big from 'big.js';
import { z } from 'zod';
import { limits } from '../limits';
import { toMoney } from '../money';
import { type ProblemKind, reportAs } from '../problems';

/** Trimmed text. PostgreSQL cannot store NUL. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(value => !value.includes('\0'), reportAs('control_character'));
}

/** Text that may be left out, cleared with null, or left empty, which also means null. */
export function optionalText(
  maxLength: number,
): z.ZodOptional<z.ZodNullable<z.ZodType<string | null, string>>> {
  return text(maxLength)
    .transform(value => value || null)
    .nullish();
}

export function code(pattern: RegExp, kind: ProblemKind): z.ZodString {
  return z
    .string()
    .trim()
    .toUpperCase()
    .min(1)
    .refine(value => pattern.test(value), reportAs(kind));
}

function decimal(pattern: RegExp, kind: ProblemKind): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, { abort: true })
    .refine(value => pattern.test(value), reportAs(kind))
    .overwrite(value => toMoney(new Big(value)));
}

export const idField = z.uuid().toLowerCase();
export const shortTextField = text(limits.shortTextLength).min(1);
export const emailField = text(limits.shortTextLength).toLowerCase().pipe(z.email());
export const passwordField = z.string().min(limits.passwordMinLength).max(limits.shortTextLength);
export const tokenField = text(limits.shortTextLength).min(1);
export const priceField = decimal(/^\d{1,8}(\.\d{1,4})?$/, 'price');
export const amountField = decimal(/^\d{1,13}(\.\d{1,2})?$/, 'amount');
export const vatRateField = decimal(/^(0(\.\d{1,6})?|1(\.0{1,6})?)$/, 'vat_rate');
export const dayField = z.iso.date().refine(day => day >= '1900', reportAs('date'));
export const quantityField = z.int().min(1).max(limits.quantity);
export const reasonBody = z.object({ reason: optionalText(limits.longTextLength) });

/** A list that is refused for its length without every item of a huge one being checked first. */
export function listField<Item extends z.ZodType>(
  item: Item,
  min: number,
  max: number,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z.preprocess(
    (items: z.input<Item>[]) => (Array.isArray(items) ? items.slice(0, max + 1) : items),
    z.array(item).min(min).max(max),
  );
}

/** A yes-or-no query parameter. */
export const flagParam = z
  .union([z.boolean(), z.stringbool({ truthy: ['true'], falsy: ['false'] })])
  .default(false);

/** A query parameter that may be given several times. */
export function repeatableParam<Item extends z.ZodType>(
  item: Item,
): z.ZodDefault<z.ZodType<z.output<Item>[], z.input<Item> | z.input<Item>[] | undefined>> {
  return z
    .preprocess(
      (value: z.input<Item> | z.input<Item>[] | undefined) => [value ?? []].flat(),
      z.array(item).max(limits.pageSize),
    )
    .default([]);
}

export const pageParams = {
  page: z.coerce.number<number | string>().int().min(1).max(1_000_000).default(1),
  pageSize: z.coerce.number<number | string>().int().min(1).max(limits.pageSize).default(24),
};
