import { z } from 'zod';
import { limits } from '../limits';
import { problemMessages } from '../problems';
import { type Endpoint, staff } from './endpoint';
import { flagParam, shortTextField } from './fields';

export const productColumns = [
  'sku',
  'name',
  'listPrice',
  'brand',
  'category',
  'description',
  'unit',
  'packSize',
  'vatPercent',
  'stockQty',
  'lowStockAt',
] as const;
export const priceColumns = ['sku', 'price', 'validFrom', 'validTo'] as const;
export type ProductColumn = (typeof productColumns)[number];
export type PriceColumn = (typeof priceColumns)[number];
export type ImportColumn = ProductColumn | PriceColumn;

/** What can be wrong with a file, beside what can be wrong with any field. */
export const fileProblemMessages = {
  encoding: 'Not text in the chosen encoding. Choose another, or save the file as CSV UTF-8',
  no_rows: 'The file has no rows below its header',
  too_many_rows: 'A file takes at most {{limit}} rows',
  broken_quotes: 'A quotation mark is not closed, or not doubled inside quoted text',
  extra_cells: 'Has more cells than the header. Put quotation marks around values with a separator',
  column_missing: 'No header was recognised as this column. Choose one',
  column_ambiguous: 'Several columns have this header. Choose one',
  header_unknown: 'The file has no such header',
  nothing_to_import: 'No column beside the SKU was recognised. Choose the columns to import',
  number: 'Must be a number',
  ambiguous_number:
    'Could be {{first}} or {{second}}. Leave out the thousands mark, or add a decimal 0',
  ambiguous_date: 'Could be {{first}} or {{second}}. Write it as YYYY-MM-DD',
  vat_fraction: 'Looks like a fraction. Write 19 for 19%, or add the % sign if it is meant',
  sku_mangled: 'A spreadsheet has shortened this SKU. Format the column as text and enter it again',
  sku_unknown: 'No product has this SKU',
  repeats_row: 'Already given in row {{otherRow}}',
  totals_row: 'Looks like a totals row. Delete it',
  needed_when_new: 'Required for a new entry',
} as const;
export const importProblemMessages = { ...problemMessages, ...fileProblemMessages };
export type ImportProblemKind = keyof typeof importProblemMessages;

const columnSchema = z.enum([...productColumns, ...priceColumns]);

/** `limit`, `otherRow`, `first` and `second` fill the gaps in the kind's text. */
const importProblemSchema = z.object({
  /** As a spreadsheet counts them, from 1, with title and blank rows. */
  row: z.int().nullable(),
  column: columnSchema.nullable(),
  /** The file's own name for that column. */
  header: z.string().nullable(),
  value: z.string().nullable(),
  kind: z.enum(Object.keys(importProblemMessages) as ImportProblemKind[]),
  limit: z.number().optional(),
  otherRow: z.int().optional(),
  first: z.string().optional(),
  second: z.string().optional(),
  /** All of the above, in English. */
  message: z.string(),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

/** Also the `details` of an `import_refused` error. */
export const importReportSchema = z.object({
  created: z.int(),
  /** Rows for what is there already. */
  updated: z.int(),
  /** Those of the `updated` rows that say nothing new. */
  unchanged: z.int(),
  /** The file's headers, each different: a second "Price" is "Price (2)", a blank one "#3". */
  headers: z.array(z.string()),
  /** Each of our columns, with the header that it is read from or null. */
  columns: z.partialRecord(columnSchema, z.string().nullable()),
  /** The first rows: `cells` as written, under `headers`, and `values` as understood. */
  rows: z.array(
    z.object({
      row: z.int(),
      cells: z.array(z.string()),
      values: z.partialRecord(columnSchema, z.string()),
    }),
  ),
  /** The first hundred, by row. */
  problems: z.array(importProblemSchema),
  problemCount: z.int(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** Our column to the file's header, or to null to leave it out. The rest are matched by name. */
export type ColumnChoices = Partial<Record<ImportColumn, string | null>>;

function fromFormField(field: ColumnChoices | string): unknown {
  try {
    return typeof field === 'string' ? JSON.parse(field || '{}') : field;
  } catch {
    return field;
  }
}

interface ImportForm {
  columns?: ColumnChoices | string;
  encoding?: string;
}

function importForm(
  columns: readonly ImportColumn[],
): z.ZodType<{ columns: ColumnChoices; encoding: string }, ImportForm> {
  const choices = z.partialRecord(z.enum(columns), z.string().nullable());
  return z.object({
    columns: z.preprocess(fromFormField, choices).default({}),
    encoding: shortTextField.default('utf-8'),
  });
}

const csvUpload = {
  method: 'POST',
  access: staff,
  uploadBytes: limits.csvBytes,
  query: z.object({ dryRun: flagParam }),
  reply: importReportSchema,
} as const;

export const importEndpoints = {
  importProducts: {
    ...csvUpload,
    summary: 'Creates and updates products from a CSV file, all or nothing; `dryRun` previews',
    path: '/products/import',
    body: importForm(productColumns),
  },
  importPrices: {
    ...csvUpload,
    summary: 'Saves contract prices from a CSV file, all or nothing; `dryRun` previews',
    path: '/companies/:id/prices/import',
    body: importForm(priceColumns),
  },
} as const satisfies Record<string, Endpoint>;
