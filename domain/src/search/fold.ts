const BEYOND_ASCII = /[^ -~]/;
// Latin, Greek, Cyrillic, Hebrew and Arabic accents. Other scripts' marks are part of the letter.
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;
const INVISIBLE = /[™®©\u00ad\u200b\ufeff]|\u200c|\u200d/g;
const FRACTION_AFTER_DIGIT = /(\d)([¼-¾⅐-⅞])/g;

/** Characters that Unicode does not decompose, and signs with a plain twin on the keyboard. */
const plainTwins: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  μ: 'u',
  '×': 'x',
  '⁄': '/',
  '–': '-',
  '‐': '-',
  '−': '-',
  '“': '"',
  '”': '"',
  '‘': "'",
  '’': "'",
  '′': "'",
};
const HAS_TWIN = new RegExp(`[${Object.keys(plainTwins).join('')}]`, 'g');

/** Text without case, accents or width: the form in which queries and products are compared. */
export function foldText(text: string): string {
  if (!BEYOND_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(INVISIBLE, '')
    .replace(FRACTION_AFTER_DIGIT, '$1-$2')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(HAS_TWIN, character => plainTwins[character]);
}

const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/** Folded text without its separators, so that "AB-100" and "ab 100" are the same. */
export function bareText(text: string): string {
  return foldText(text).replace(SEPARATORS, '');
}

/** SKUs are unique, and are looked up, ignoring case. */
export function skuKeyOf(sku: string): string {
  return sku.trim().normalize('NFC').toLowerCase();
}
