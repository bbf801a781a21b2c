/** A phone's Back has no address to go to. */
export function backTarget(): string | undefined {
  return undefined;
}
