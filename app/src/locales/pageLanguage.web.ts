/** Tells screen readers how to pronounce the page. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
