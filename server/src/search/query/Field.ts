import { Scratch } from './Scratch';

/** One bit for each slot. A million fit the processor's nearest caches, as their grades do not. */
export type SlotSet = Int32Array;

export const holds = (set: SlotSet, slot: number): boolean => (set[slot >> 5] & (1 << slot)) !== 0;

export function include(set: SlotSet, slot: number): void {
  set[slot >> 5] |= 1 << slot;
}

export function emptySet(scratch: Scratch<Int32Array>, size: number): SlotSet {
  return scratch.sized((size >> 5) + 1).fill(0);
}

/** The products in the running, and each one's grade for the term at hand. */
export interface Field {
  slots: Int32Array;
  count: number;
  members: SlotSet;
  /** By slot. Whoever reads a grade sets it back to 0, for the next term. */
  grades: Uint8Array;
  /** Whether a product that matches this term may still join. */
  isOpen: boolean;
}

const memberScratch = new Scratch(new Int32Array(0));
const earlierScratch = new Scratch(new Int32Array(0));
const gradeScratch = new Scratch(new Uint8Array(0));

/** A closed field of the first `count` of these slots. */
export function fieldOf(size: number, slots: Int32Array, count: number): Field {
  const members = emptySet(memberScratch, size);
  for (let at = 0; at < count; at++) include(members, slots[at]);
  return { slots, count, members, grades: gradeScratch.sized(size), isOpen: false };
}

/** Lets products join while `grade` runs. */
export function admit(field: Field, grade: () => void): void {
  const { members, slots, count: earlierCount } = field;
  const earlier = earlierScratch.sized(members.length);
  earlier.set(members);
  field.isOpen = true;
  grade();
  field.isOpen = false;
  if (field.count - earlierCount < members.length / 2) return;
  // In slot order, every later pass reads its columns from start to end, which is much quicker.
  for (let at = 0, count = earlierCount; at < members.length; at++) {
    for (let joined = members[at] & ~earlier[at]; joined !== 0; joined &= joined - 1) {
      slots[count++] = 32 * at + 31 - Math.clz32(joined & -joined);
    }
  }
}
