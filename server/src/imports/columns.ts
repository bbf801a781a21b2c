import {
  amountColumn,
  type ColumnReader,
  countColumn,
  dayColumn,
  dayField,
  type ImportProblemKind,
  limits,
  percentColumn,
  percentToRate,
  type PriceColumn,
  priceField,
  type ProductColumn,
  productFields,
  shortTextField,
} from '@b2b/domain';
import { z } from 'zod';

export interface ColumnRule {
  /** What other systems call it, in English and German, best first and parted by commas. */
  otherNames: string;
  /** For a column that is not plain text. */
  spelling?: Spelling;
  /** Takes the cell as it was read. */
  schema: z.ZodType;
  /** Finds what a spreadsheet did to a cell that would otherwise pass. */
  damageOf?(cell: string): ImportProblemKind | false;
}

interface Spelling {
  isMoney?: true;
  newReader(): ColumnReader;
  unreadable: ImportProblemKind;
  ambiguous: ImportProblemKind;
}

/** A row's cells that are not empty, once read and checked. */
export type ValuesOf<Rules extends Record<string, ColumnRule>> = {
  [Column in keyof Rules]?: z.output<Rules[Column]['schema']>;
} & { sku: string };

const number = { unreadable: 'number', ambiguous: 'ambiguous_number' } as const;
const amount: Spelling = { ...number, newReader: amountColumn, isMoney: true };
const percent: Spelling = { ...number, newReader: percentColumn };
const count: Spelling = { ...number, newReader: countColumn, unreadable: 'whole_number' };
const day: Spelling = { newReader: dayColumn, unreadable: 'date', ambiguous: 'ambiguous_date' };

const fields = productFields.shape;
const asNumber = z.string().transform(Number);

/** The ">" of "Resistors >1W" is part of the name. */
const categoryPathField = z
  .string()
  .max(limits.longTextLength)
  .transform(path => path.split(/>(?![\d=])/).filter(name => name.trim()))
  .refine(names => names.length <= limits.categoryDepth, {
    params: { kind: 'too_deep', limit: limits.categoryDepth },
  })
  .pipe(z.array(shortTextField).min(1));

const sku = {
  otherNames:
    'sku code, sku no, item no, item number, item code, article no, article number, art no, ' +
    'product code, product no, product number, stock code, part no, part number, Artikelnummer, ' +
    'Artikel-Nr, Art-Nr, Bestellnummer, product id, item id, code',
  schema: fields.sku,
  damageOf: cell => /^\d([.,]\d+)?E\+\d\d$/.test(cell) && 'sku_mangled',
} satisfies ColumnRule;

export const productRules = {
  sku,
  name: {
    otherNames:
      'product name, item name, article name, title, product title, Bezeichnung, ' +
      'Artikelbezeichnung, Artikelname, Produktname, product, item, Artikel, Produkt',
    schema: fields.name,
  },
  listPrice: {
    otherNames:
      'Listenpreis, price, unit price, net price, sales price, selling price, regular price, ' +
      'Preis, Einzelpreis, Nettopreis, Verkaufspreis, VK',
    spelling: amount,
    schema: fields.listPrice,
  },
  brand: { otherNames: 'brand name, Marke, manufacturer, make, Hersteller', schema: fields.brand },
  category: {
    otherNames: 'category path, product category, product group, Kategorie, Warengruppe',
    schema: categoryPathField,
  },
  description: {
    otherNames: 'product description, long description, details, desc, Beschreibung, Langtext',
    schema: fields.description,
  },
  unit: {
    otherNames: 'unit of measure, UOM, sales unit, Einheit, Mengeneinheit, ME',
    schema: fields.unit,
  },
  packSize: {
    otherNames: 'pack qty, pack quantity, order multiple, pack, VPE, Verpackungseinheit',
    spelling: count,
    schema: asNumber.pipe(fields.packSize),
  },
  vatPercent: {
    otherNames: 'VAT, VAT rate, tax rate, tax percent, tax, MwSt, MwSt-Satz, USt, Steuersatz',
    spelling: percent,
    schema: z.string().transform(percentToRate).pipe(fields.vatRate),
    damageOf: cell => /^0?[.,]\d*$/.test(cell) && /[1-9]/.test(cell) && 'vat_fraction',
  },
  stockQty: {
    otherNames:
      'stock, stock quantity, stock level, on hand, qty on hand, quantity on hand, in stock, ' +
      'inventory, Bestand, Lagerbestand, quantity, qty, Menge',
    spelling: count,
    schema: asNumber.pipe(fields.onHand),
  },
  lowStockAt: {
    otherNames:
      'low stock, low stock threshold, reorder level, reorder point, min stock, minimum stock, ' +
      'Mindestbestand, Meldebestand',
    spelling: count,
    schema: asNumber.pipe(fields.lowStockAt),
  },
} satisfies Record<ProductColumn, ColumnRule>;

export const priceRules = {
  sku,
  price: {
    otherNames:
      'contract price, customer price, agreed price, net price, unit price, Vertragspreis, ' +
      'Kundenpreis, Nettopreis, Preis, Einzelpreis',
    spelling: amount,
    schema: priceField,
  },
  validFrom: {
    otherNames:
      'start date, effective from, effective date, from, start, gültig ab, gültig von, ab, von',
    spelling: day,
    schema: dayField,
  },
  validTo: {
    otherNames:
      'valid until, end date, effective to, expiry date, expires, to, until, end, gültig bis, bis',
    spelling: day,
    schema: dayField,
  },
} satisfies Record<PriceColumn, ColumnRule>;
