/** Numbers start at 1001, so that the first ones look like the later ones. */
const OFFSET = 1000;

export function orderNumber(seq: number): string {
  return `ORD-${OFFSET + seq}`;
}

export function rfqNumber(seq: number): string {
  return `RFQ-${OFFSET + seq}`;
}

/** `position` counts from 1 within the RFQ. */
export function quoteNumber(position: number): string {
  return `Q${position}`;
}
