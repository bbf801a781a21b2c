import { z } from 'zod';

/** Every refusal, with its HTTP status and English text. `{{name}}` is filled from `details`. */
export const errorCodes = {
  bad_request: [400, 'The request could not be read.'],
  not_signed_in: [401, 'Please sign in again.'],
  no_access: [403, 'No company access; ask your administrator.'],
  forbidden: [403, 'Your role does not allow this.'],
  not_found: [404, 'This does not exist, or you may not see it.'],
  link_unknown: [404, 'This link is not valid. Ask for a new one.'],
  already_set_up: [409, 'This installation is already set up.'],
  email_taken: [409, 'This e-mail address already has an account. Sign in instead.'],
  sku_taken: [409, 'Another product already has this SKU.'],
  category_taken: [409, 'There is already a category of this name here.'],
  category_in_use: [409, 'This category still holds products or other categories.'],
  last_manager: [409, 'A company must keep at least one active administrator.'],
  cart_changed: [409, 'Prices or stock have changed. Check the differences and confirm.'],
  order_state_conflict: [409, 'This order is {{state}}, so that step is not possible.'],
  rfq_accepted: [409, 'A quote has already been accepted for this RFQ.'],
  rfq_closed: [409, 'This RFQ has been closed.'],
  rfq_expired: [409, 'This RFQ has expired.'],
  rfq_ordered: [409, 'This RFQ has already been ordered, as {{orderNumber}}.'],
  quote_expired: [409, '{{number}} has expired.'],
  quote_withdrawn: [409, '{{number}} has been withdrawn by the supplier.'],
  invite_expired: [410, 'Invite expired'],
  link_expired: [410, 'This link has expired. Ask for a new one.'],
  link_used: [410, 'This link has already been used.'],
  body_too_large: [413, 'This is larger than the limit of {{megabytes}} MB.'],
  invalid_input: [422, 'Some fields need correcting.'],
  idempotency_key_reused: [422, 'This Idempotency-Key was already used for another request.'],
  paging_too_deep: [422, 'Only the first {{limit}} results can be paged. Narrow the search.'],
  image_unreadable: [422, 'Choose a JPEG, PNG, WebP, GIF or AVIF of up to 50 megapixels.'],
  too_many_images: [422, 'A product takes at most {{limit}} images.'],
  import_refused: [422, 'The file has problems, so nothing was imported.'],
  cart_empty: [422, 'The cart is empty.'],
  cart_full: [422, 'A cart takes at most {{limit}} lines.'],
  too_many_quotes: [422, 'An RFQ takes at most {{limit}} quotes.'],
  product_archived: [422, '{{sku}} is no longer sold.'],
  too_many_tries: [429, 'Too many tries. Wait {{seconds}} seconds and try again.'],
  internal: [500, 'Something went wrong on the server. Please try again.'],
  unavailable: [503, 'The server cannot reach its storage just now. Please try again.'],
} as const satisfies Record<string, readonly [number, string]>;
export type ErrorCode = keyof typeof errorCodes;

/** `details.fields`, where present, is a list of FieldProblem. */
export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ErrorReply = z.infer<typeof errorSchema>;
