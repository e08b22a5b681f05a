export const WAYPOINT_PAGE_SIZE = 50;

/** Each word is one SQL term, and SQLite limits the depth of an expression. Later words are ignored. */
export const MAX_SEARCH_WORD_COUNT = 50;

/** Applies to the names of lists and saved filters. */
export const MAX_NAME_LENGTH = 80;

export const SEARCH_DEBOUNCE_MS = 200;

/** Beyond this distance from where the list was sorted, it offers to sort again. */
export const SORT_ORIGIN_TOLERANCE_M = 50;

/** A row costs several times more through an index than in a table scan, so a page tries no larger index range. */
export const MAX_RANGE_ROW_COUNT = 6000;

/** Holds the indexes of 100,000 caches and their children. SQLite allocates only the pages that it reads. */
export const BULK_PAGE_CACHE_KB = 64_000;
