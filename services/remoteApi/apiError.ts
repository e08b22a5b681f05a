const ERROR_STATUSES = {
  malformedRequest: 400,
  invalidParameter: 400,
  unauthorized: 401,
  callDisabled: 403,
  unknownCall: 404,
  codeNotFound: 404,
  methodNotAllowed: 405,
  requestTimeout: 408,
  requestTooLarge: 431,
  internalError: 500,
} as const;

export type ApiErrorCode = keyof typeof ERROR_STATUSES;
export type HttpStatus = 200 | (typeof ERROR_STATUSES)[ApiErrorCode];

/** Becomes the response `{code, message, ...details}`. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status: HttpStatus;
  readonly details: object;

  constructor(code: ApiErrorCode, message: string, details: object = {}) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.details = details;
  }
}
