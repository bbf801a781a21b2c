import {
  type FieldProblem,
  fieldProblem,
  type Product,
  productFields,
  type Rate,
} from '@b2b/domain';
import type { z } from 'zod';

export const productSchema = productFields.omit({ archived: true });
type ProductValues = z.output<typeof productSchema>;

export function newProductValues(vatRate: Rate): ProductValues {
  const texts = { sku: '', name: '', brand: '', description: '', unit: '', listPrice: '' };
  return { ...texts, categoryId: null, specs: [], packSize: 1, vatRate, onHand: 0, lowStockAt: 0 };
}

export function valuesOf(product: Product): ProductValues {
  const { sku, name, brand, description, unit, listPrice, categoryId, packSize, vatRate } = product;
  const { specRows: specs, onHand = 0, lowStockAt = 0 } = product;
  const texts = { sku, name, brand, description, unit, listPrice };
  return { ...texts, categoryId, specs, packSize, vatRate, onHand, lowStockAt };
}

/** Only these are sent, so that a save can't undo what an order or a colleague changed meanwhile. */
export function changedFields<Values extends object>(
  before: Values,
  after: Values,
): Partial<Values> {
  const changed = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}

/** The schema objects to the list as a whole; this says which rows it means. */
export function repeatedSpecs({ specs }: ProductValues): FieldProblem[] {
  const names = specs.map(({ name }) => name.trim());
  return names.flatMap((name, index) =>
    names.indexOf(name) < index ? fieldProblem(`specs.${index}.name`, { kind: 'repeated' }) : [],
  );
}
