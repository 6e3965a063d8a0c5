/** Every reply of the API carries this header, so that the app can tell it from a Wi-Fi portal's. */
export const API_MARK_HEADER = 'x-tolotra-api';

export type ApiErrorCode =
  | 'invalid_request'
  | 'invalid_phone'
  | 'body_too_large'
  | 'unauthorized'
  | 'wrong_code'
  | 'code_expired'
  | 'code_locked'
  | 'resend_too_soon'
  | 'too_many_wrong_codes'
  | 'sms_budget_spent'
  | 'sms_unavailable'
  | 'invalid_refresh_token'
  | 'too_many_requests'
  | 'not_found'
  | 'profile_missing'
  | 'offer_not_found'
  | 'database_unavailable'
  | 'internal_error';

export interface ApiErrorBody {
  code: ApiErrorCode;
  message: string;
  /** With `wrong_code`. */
  attemptsLeft?: number;
}
