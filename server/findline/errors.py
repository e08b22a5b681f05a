"""The error codes, their HTTP statuses and the exception that carries them."""

from enum import StrEnum

from findline.api_model import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalidRequest"
    REQUEST_TOO_LARGE = "requestTooLarge"
    NOT_FOUND = "notFound"
    METHOD_NOT_ALLOWED = "methodNotAllowed"
    RATE_LIMITED = "rateLimited"
    CODE_INVALID = "codeInvalid"
    CODE_EXPIRED = "codeExpired"
    MAIL_UNAVAILABLE = "mailUnavailable"
    SESSION_EXPIRED = "sessionExpired"
    SOURCE_UNAVAILABLE = "sourceUnavailable"
    SOURCE_NOT_CONNECTED = "sourceNotConnected"
    SOURCE_REVOKED = "sourceRevoked"
    CREDENTIALS_REFUSED = "credentialsRefused"
    AUTHORIZATION_EXPIRED = "authorizationExpired"
    ACCOUNT_MISMATCH = "accountMismatch"
    LOG_IN_PROGRESS = "logInProgress"
    LOG_REFUSED = "logRefused"
    QUOTA_EXCEEDED = "quotaExceeded"
    UPSTREAM_REFUSED = "upstreamRefused"
    UPSTREAM_UNAVAILABLE = "upstreamUnavailable"
    UPSTREAM_TIMEOUT = "upstreamTimeout"
    DATABASE_UNAVAILABLE = "databaseUnavailable"
    INTERNAL_ERROR = "internalError"


# The app's send queue acts on the status: 401 keeps a log pending, 429 waits for Retry-After,
# 5xx retries with backoff, and any other 4xx fails the log.
STATUS_AND_MESSAGE: dict[ErrorCode, tuple[int, str]] = {
    ErrorCode.INVALID_REQUEST: (422, "The request is not valid."),
    ErrorCode.REQUEST_TOO_LARGE: (413, "The request is too large."),
    ErrorCode.NOT_FOUND: (404, "No route has this path."),
    ErrorCode.METHOD_NOT_ALLOWED: (405, "This route does not accept this method."),
    ErrorCode.RATE_LIMITED: (429, "Too many requests. Try again later."),
    ErrorCode.CODE_INVALID: (400, "That code is not right. Check the email and try again."),
    ErrorCode.CODE_EXPIRED: (400, "That code no longer works. Ask for a new one."),
    ErrorCode.MAIL_UNAVAILABLE: (503, "The email could not be sent. Try again in a few minutes."),
    ErrorCode.SESSION_EXPIRED: (401, "You are signed out. Sign in again."),
    ErrorCode.SOURCE_UNAVAILABLE: (409, "This service is not available on this server."),
    ErrorCode.SOURCE_NOT_CONNECTED: (401, "This service is not connected. Connect it in Accounts."),
    ErrorCode.SOURCE_REVOKED: (401, "The service ended this connection. Connect it again."),
    ErrorCode.CREDENTIALS_REFUSED: (403, "The username or password is not right."),
    ErrorCode.AUTHORIZATION_EXPIRED: (400, "This connection attempt has expired. Connect again."),
    ErrorCode.ACCOUNT_MISMATCH: (409, "This log was written for another account at this service."),
    ErrorCode.LOG_IN_PROGRESS: (429, "This log is still being sent."),
    ErrorCode.LOG_REFUSED: (422, "The service refused this log."),
    ErrorCode.QUOTA_EXCEEDED: (403, "Your daily allowance at this service is used up."),
    ErrorCode.UPSTREAM_REFUSED: (422, "The service refused the request."),
    ErrorCode.UPSTREAM_UNAVAILABLE: (502, "The service is not working right now. Try again later."),
    ErrorCode.UPSTREAM_TIMEOUT: (504, "The service took too long to answer. Try again later."),
    ErrorCode.DATABASE_UNAVAILABLE: (503, "The server is not available. Try again later."),
    ErrorCode.INTERNAL_ERROR: (500, "Something went wrong on the server. Try again later."),
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    """Plain text. Meant for the user, except with invalidRequest, where it names the field."""


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, message: str | None = None, retry_after_seconds: int | None = None
    ) -> None:
        self.code = code
        self.status, default_message = STATUS_AND_MESSAGE[code]
        self.message = message or default_message
        self.retry_after_seconds = retry_after_seconds
        super().__init__(code)
