import distance from 'damerau-levenshtein';

/** The library builds a whole table for each pair; most pairs need only this look at their ends. */
function differsInOnePlace(one: string, other: string): boolean {
  if (Math.abs(one.length - other.length) > 1 || one === other) return false;
  let start = 0;
  while (one.charCodeAt(start) === other.charCodeAt(start)) start++;
  let [end, otherEnd] = [one.length, other.length];
  while (
    end > start &&
    otherEnd > start &&
    one.charCodeAt(end - 1) === other.charCodeAt(otherEnd - 1)
  ) {
    end--;
    otherEnd--;
  }
  if (Math.max(end, otherEnd) === start + 1) return true;
  const areTwo = end === start + 2 && otherEnd === end;
  return areTwo && one[start] === other[start + 1] && other[start] === one[start + 1];
}

/** A slip is a character left out, added, mistyped or swapped with its neighbour. */
export function isSlipsApart(one: string, other: string, slips: number): boolean {
  return slips === 1 ? differsInOnePlace(one, other) : distance(one, other).steps === slips;
}
