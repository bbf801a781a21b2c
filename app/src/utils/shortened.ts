const CHARACTERS_KEPT = 40;

/** A product's name for a toast, which would otherwise grow over the whole screen. */
export function shortened(name: string): string {
  const characters = [...name];
  if (characters.length <= CHARACTERS_KEPT) return name;
  return `${characters.slice(0, CHARACTERS_KEPT).join('').trimEnd()}…`;
}
