import distance from 'damerau-levenshtein';

/** The library builds a whole table for each pair; most pairs need only this look at their ends. */
function differsInOnePlace(one: string, other: string): boolean {
  if (Math.abs(one.length - other.length) > 1 || one === other) return false;
  let start = 0;
  while (one.charCodeAt(start) === other.charCodeAt(start)) start++;
  const rest = one.slice(start + 1);
  const otherRest = other.slice(start + 1);
  if (one.length > other.length) return rest === other.slice(start);
  if (one.length < other.length) return otherRest === one.slice(start);
  const isSwap = one[start] === otherRest[0] && other[start] === rest[0];
  return isSwap ? rest.slice(1) === otherRest.slice(1) : rest === otherRest;
}

/** A slip is a character left out, added, mistyped or swapped with its neighbour. */
export function isSlipsApart(one: string, other: string, slips: number): boolean {
  return slips === 1 ? differsInOnePlace(one, other) : distance(one, other).steps === slips;
}
