/** A phone's screen reader follows the device's language. */
export function declareLanguage(_language: string): void {}
