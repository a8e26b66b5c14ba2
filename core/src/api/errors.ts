import { z } from 'zod';

/** Each stable error code, with its HTTP status. */
export const ERROR_STATUSES = {
  malformed_request: 400,
  password_too_short: 400,
  password_too_long: 400,
  wrong_credentials: 401,
  unauthenticated: 401,
  wrong_password: 403,
  forbidden: 403,
  not_found: 404,
  email_taken: 409,
  last_admin: 409,
  numbers_changed: 409,
  nothing_to_export: 409,
  invitation_expired: 410,
  erased: 410,
  too_large: 413,
  too_many_pixels: 413,
  not_an_image: 415,
  unsupported_image: 415,
  damaged_image: 422,
  no_object: 422,
  rate_limited: 429,
  internal: 500,
  draft_busy: 503,
  draft_unavailable: 503,
  storage_full: 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as [ErrorCode, ...ErrorCode[]]),
    message: z.string(),
  }),
});

/** A request turned down for a reason that the caller can be told. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.name = 'Refusal';
  }
}
