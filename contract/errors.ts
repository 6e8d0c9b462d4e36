export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  payload_too_large: 413,
  unreadable_image: 422,
  rate_limited: 429,
  server_busy: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;
