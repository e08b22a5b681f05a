export const MAX_REQUEST_BYTES = 16 * 1024;
export const MAX_OPEN_CONNECTIONS = 8;
/** From the connection to the end of the request's headers. Arriving bytes do not extend it. */
export const REQUEST_TIMEOUT_MS = 10_000;
/** From the start of the response until the socket is closed, whether or not the client has read it. */
export const RESPONSE_TIMEOUT_MS = 30_000;

export const MAX_CODE_COUNT = 100;
/** Each key becomes a term of the SQL condition, whose depth SQLite limits. */
export const MAX_ATTRIBUTE_KEY_COUNT = 100;
export const DEFAULT_PAGE_SIZE = 50;
/** Also limits what codes may match, because a code such as "001" can belong to many waypoints. */
export const MAX_WAYPOINTS_PER_RESPONSE = 500;
export const MAX_LISTING_LOGS_PER_WAYPOINT = 20;
