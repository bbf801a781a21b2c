/** Joins the parts that are there: "AB-100 · Acme". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
