import { z } from 'zod';

/**
 * A backup is gzipped lines of JSON: a header, then each table's heading followed by its rows as
 * arrays, then an ending. Bytes are in base64, and JSON columns are kept as their text.
 */
export const FORMAT = 'b2b-ordering backup';
/** Of this layout. The header's `schema` is the version of the tables inside it. */
export const FORMAT_VERSION = 1;

export const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.int(),
  schema: z.string(),
  createdAt: z.string(),
});
export type Header = z.infer<typeof headerSchema>;

export const lineSchema = z.union([
  z.array(z.unknown()),
  z.object({ table: z.string(), columns: z.array(z.string()) }),
  z.object({ end: z.literal(true), rows: z.int() }),
]);
export type Line = z.infer<typeof lineSchema>;
