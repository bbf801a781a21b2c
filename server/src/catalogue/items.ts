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

export type ItemRow = Pick<Selectable<Tables['products']>, (typeof itemColumns)[number]>;

export function thumbnailUrlOf(imageId: string | null): string | null {
  return imageId && `/images/${imageId}/thumbnail`;
}

export type OwnFields = Pick<
  Item,
  'id' | 'sku' | 'name' | 'unit' | 'packSize' | 'vatRate' | 'thumbnailUrl'
>;

export function ownFieldsOf({
  id,
  sku,
  name,
  unit,
  packSize,
  vatRate,
  coverImageId,
}: ItemRow): OwnFields {
  return { id, sku, name, unit, packSize, vatRate, thumbnailUrl: thumbnailUrlOf(coverImageId) };
}

export function toItem(row: ItemRow, price: ResolvedPrice): Item {
  const { brand, categoryId, archived } = row;
  return {
    ...ownFieldsOf(row),
    ...price,
    brand,
    categoryId,
    archived,
    stockState: stockStateOf(row),
  };
}
