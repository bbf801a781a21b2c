import type { FoundItem } from '@b2b/domain';
import { type ItemRow, type OwnFields, ownFieldsOf } from '../catalogue/items';
import { ALL_FLAGS, Flag, stockStateIn } from './store/flags';
import type { Overlay } from './store/Overlay';
import type { ProductIndex } from './store/ProductIndex';

// A reply joins ready-made pieces of JSON, because reading and encoding a page cost more than the
// search. A product's card holds the fields that are its own, and ends inside its list price.

export function cardOf(row: ItemRow): string {
  const fields = JSON.stringify(ownFieldsOf(row)).slice(0, -1);
  return [fields, ',"price":"', row.listPrice].join('');
}

type Ending = Omit<FoundItem, keyof OwnFields | 'price' | 'brand' | 'categoryId'>;

const endingsByFlags = Array.from({ length: ALL_FLAGS + 1 }, (_, flags) => {
  const ending: Ending = {
    priceSource: flags & Flag.contract ? 'contract' : 'list',
    stockState: stockStateIn(flags),
    archived: (flags & Flag.archived) !== 0,
    bought: (flags & Flag.bought) !== 0,
  };
  return JSON.stringify(ending).slice(1);
});

function itemJson(index: ProductIndex, overlay: Overlay, slot: number): string {
  const card = index.cards[slot];
  const flags = index.traits.flagsAt(slot) | overlay.flagsAt(slot);
  const priced =
    flags & Flag.contract
      ? card.slice(0, card.lastIndexOf('"') + 1) + overlay.contractPrices.get(slot)
      : card;
  const brand = index.brands.byCode[index.traits.brands[slot]].nameJson;
  const category = index.categories.idsJson[index.traits.categories[slot]];
  return `${priced}","brand":${brand},"categoryId":${category},${endingsByFlags[flags]}`;
}

/** The JSON of these products as a list of `FoundItem`, at the company's own prices. */
export function itemsJson(index: ProductIndex, overlay: Overlay, slots: readonly number[]): string {
  let json = '[';
  for (let at = 0; at < slots.length; at++) {
    json += (at > 0 ? ',' : '') + itemJson(index, overlay, slots[at]);
  }
  return `${json}]`;
}

export function itemAt(index: ProductIndex, overlay: Overlay, slot: number): FoundItem {
  return JSON.parse(itemJson(index, overlay, slot));
}
