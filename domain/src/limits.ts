export const MEGABYTE = 1024 * 1024;

export const limits = {
  queryLength: 300,
  queryWords: 16,
  pageSize: 100,
  pagingDepth: 10_000,
  skuLength: 64,
  nameLength: 1_000,
  shortTextLength: 200,
  longTextLength: 10_000,
  passwordMinLength: 10,
  quantity: 99_999,
  stockCount: 999_999_999,
  leadDays: 999,
  cartLines: 1_000,
  pastedLines: 500,
  rfqLines: 500,
  quotesPerRfq: 20,
  categoryDepth: 8,
  specsPerProduct: 100,
  imagesPerProduct: 12,
  jsonBytes: MEGABYTE,
  csvBytes: 50 * MEGABYTE,
  /** As many as a spreadsheet holds. */
  csvRows: 1_048_576,
  imageBytes: 10 * MEGABYTE,
  imagePixels: 50_000_000,
} as const;
