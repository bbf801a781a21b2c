// Postings and tokens are packed into integers. A slot is a product's number in the index.

export const postingOf = (slot: number, place: number): number => (slot << 3) | place;
export const slotOfPosting = (posting: number): number => posting >> 3;
export const placeOfPosting = (posting: number): number => posting & 7;

export const tokenOf = (word: number, place: number, isAtom: boolean): number =>
  (word << 4) | (place << 1) | Number(isAtom);
export const wordOfToken = (token: number): number => token >> 4;
export const placeOfToken = (token: number): number => (token >> 1) & 7;
export const isAtomToken = (token: number): boolean => (token & 1) === 1;

/** The same token, with the number that its word has in `numbers`. */
export const renumbered = (token: number, numbers: readonly number[]): number =>
  (numbers[wordOfToken(token)] << 4) | (token & 15);
