import { sql } from 'kysely';
import type { Queryable, Transaction } from '../database/types';

/** What an import can set. */
export interface ImportedFields {
  name: string;
  brand: string;
  categoryId: string | null;
  description: string;
  unit: string;
  packSize: number;
  listPrice: string;
  vatRate: string;
  onHand: number;
  lowStockAt: number;
}
type Field = keyof ImportedFields;

type StoredProduct = Partial<ImportedFields> & { id: string };

export interface ProductChange {
  id: string;
  fields: Partial<ImportedFields>;
}

function typesOf({ flavour }: Queryable): Record<Field, string> {
  const { uuid, decimal } = flavour.columnTypes;
  return {
    name: 'text',
    brand: 'text',
    categoryId: uuid,
    description: 'text',
    unit: 'text',
    packSize: 'integer',
    listPrice: decimal,
    vatRate: decimal,
    onHand: 'bigint',
    lowStockAt: 'integer',
  };
}

const fieldsOf = (values: Partial<ImportedFields>): Field[] => Object.keys(values) as Field[];

/** The products with these SKU keys, by key, with only the given fields. */
export async function readStored(
  db: Queryable,
  skuKeys: readonly string[],
  fields: readonly Field[] = [],
): Promise<Map<string, StoredProduct>> {
  const products = await db.query
    .selectFrom('products')
    .select(['id', 'skuKey', ...fields])
    .where(db.flavour.isAnyOf('skuKey', skuKeys))
    .execute();
  return new Map(products.map(product => [product.skuKey, product]));
}

/** The fields that any of these has a value for. */
export function givenFields(list: readonly Partial<ImportedFields>[]): Field[] {
  const given = new Set<Field>();
  for (const values of list) {
    for (const field of fieldsOf(values)) if (values[field] !== undefined) given.add(field);
  }
  return [...given];
}

/** The given values that differ from the stored ones, or nothing if none does. */
export function differences(
  stored: Partial<ImportedFields>,
  given: Partial<ImportedFields>,
): Partial<ImportedFields> | undefined {
  const changed = fieldsOf(given).filter(f => given[f] !== undefined && given[f] !== stored[f]);
  return changed.length > 0 ? Object.fromEntries(changed.map(f => [f, given[f]])) : undefined;
}

/** Changes many products in one statement. A field that a change lacks keeps its value. */
export async function saveChanges(
  tx: Transaction,
  changes: readonly ProductChange[],
): Promise<void> {
  const fields = givenFields(changes.map(change => change.fields));
  const types = typesOf(tx);
  const rows = changes.map(
    change => sql`(${sql.join([change.id, ...fields.map(field => change.fields[field] ?? null)])})`,
  );
  const assignments = fields.map(field => {
    const given = sql`cast(${sql.id('changes', field)} as ${sql.raw(types[field])})`;
    return sql`${sql.id(field)} = coalesce(${given}, ${sql.id('products', field)})`;
  });
  await sql`
    with changes (id, ${sql.join(fields.map(field => sql.id(field)))}) as (values ${sql.join(rows)})
    update products set ${sql.join(assignments)} from changes
    where products.id = cast(changes.id as ${sql.raw(tx.flavour.columnTypes.uuid)})
  `.execute(tx.query);
}
