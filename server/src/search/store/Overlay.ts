import { type Money, type ResolvedPrice, toMoney } from '@b2b/domain';
import { withRoom } from './IntLists';
import { Flag } from './ProductIndex';

/** What one company's own prices and orders add to the catalogue, by slot. */
export class Overlay {
  /** The `contract`, `listed` and `bought` flags. It ends after the last slot that has one. */
  flags = new Uint8Array(0);
  contractPrices: ReadonlyMap<number, number | null> = new Map();

  /** Takes every product on the price list, with null where no price holds today. */
  setContractPrices(listed: ReadonlyMap<number, number | null>): void {
    for (const slot of this.contractPrices.keys()) this.flags[slot] &= Flag.bought;
    for (const [slot, price] of listed) {
      this.raise(slot, Flag.listed | (price === null ? 0 : Flag.contract));
    }
    this.contractPrices = listed;
  }

  /** A double holds every allowed price's twelve digits, so its text is the price again. */
  priceOf(slot: number, listPrice: Money): ResolvedPrice {
    const price = this.contractPrices.get(slot) ?? null;
    return price === null
      ? { price: listPrice, priceSource: 'list' }
      : { price: toMoney(String(price)), priceSource: 'contract' };
  }

  setBought(slot: number, isBought: boolean): void {
    if (isBought) this.raise(slot, Flag.bought);
    else if (this.hasBought(slot)) this.flags[slot] &= ~Flag.bought;
  }

  hasBought(slot: number): boolean {
    return slot < this.flags.length && (this.flags[slot] & Flag.bought) !== 0;
  }

  private raise(slot: number, flag: number): void {
    this.flags = withRoom(this.flags, slot + 1);
    this.flags[slot] |= flag;
  }
}

export const NO_OVERLAY = new Overlay();
