import { type Item, type ResolvedPrice, stockStateOf } from '@b2b/domain';
import type { Selectable } from 'kysely';
import type { Tables } from '../database/tables';

export const itemColumns = [
  'id',
  'sku',
  'name',
  'brand',
  'categoryId',
  'unit',
  'packSize',
  'listPrice',
  'vatRate',
  'onHand',
  'reserved',
  'lowStockAt',
  'archived',
  'coverImageId',
] as const;

type ItemRow = Pick<Selectable<Tables['products']>, (typeof itemColumns)[number]>;

export function thumbnailUrlOf(imageId: string | null): string | null {
  return imageId && `/images/${imageId}/thumbnail`;
}

export function toItem(row: ItemRow, { price, priceSource }: ResolvedPrice): Item {
  return {
    id: row.id,
    sku: row.sku,
    name: row.name,
    brand: row.brand,
    categoryId: row.categoryId,
    unit: row.unit,
    packSize: row.packSize,
    price,
    priceSource,
    vatRate: row.vatRate,
    stockState: stockStateOf(row),
    archived: row.archived,
    thumbnailUrl: thumbnailUrlOf(row.coverImageId),
  };
}
