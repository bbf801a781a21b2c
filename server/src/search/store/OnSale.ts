import { Flag } from './flags';
import { withRoom } from './IntLists';
import type { Traits } from './Traits';

/** Counts the products that are not archived, so that the first screen need not. */
export class OnSale {
  total = 0;
  /** By code. */
  brands = new Int32Array(0);
  categories = new Int32Array(0);

  count(traits: Traits, slot: number, change: 1 | -1): void {
    if (traits.flagsAt(slot) & Flag.archived) return;
    const [brand, category] = [traits.brands[slot], traits.categories[slot]];
    this.brands = withRoom(this.brands, brand + 1);
    this.categories = withRoom(this.categories, category + 1);
    this.total += change;
    this.brands[brand] += change;
    this.categories[category] += change;
  }
}
