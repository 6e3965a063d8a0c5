import type { ApiErrorBody, ApiErrorCode } from '@tolotra/shared';

const STATUS: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  invalid_phone: 400,
  unauthorized: 401,
  wrong_code: 401,
  code_expired: 401,
  invalid_refresh_token: 401,
  not_found: 404,
  profile_missing: 404,
  offer_not_found: 404,
  body_too_large: 413,
  code_locked: 423,
  resend_too_soon: 429,
  too_many_wrong_codes: 429,
  sms_budget_spent: 429,
  too_many_requests: 429,
  internal_error: 500,
  sms_unavailable: 503,
  database_unavailable: 503,
};

interface Details {
  attemptsLeft?: number;
  retryAfterSeconds?: number;
}

/** A refusal that the client is meant to read. The code decides the HTTP status. */
export class ApiRefusal extends Error {
  readonly status: number;
  readonly body: ApiErrorBody;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ApiErrorCode, message: string, details: Details = {}) {
    super(message);
    this.status = STATUS[code];
    this.body = { code, message, attemptsLeft: details.attemptsLeft };
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}
