import { foldText } from '@b2b/domain';

/** Sorts as text in the order that people expect of names: "M8" before "M10". */
export function sortNameOf(name: string): string {
  const withLengths = foldText(name).replace(/\d{1,9}/g, digits => digits.length + digits);
  // Encoding copies the pieces into one flat string, which is smaller and quicker to compare.
  return Buffer.from(withLengths).toString('latin1');
}

/** The first six bytes of a sort name as a number, which settles most comparisons. */
export function leadOf(sortName: string): number {
  let lead = 0;
  for (let at = 0; at < 6; at++) lead = lead * 256 + (sortName.charCodeAt(at) || 0);
  return lead;
}
