export const WAYPOINT_PAGE_SIZE = 50;

/** Each word is one SQL term, and SQLite limits the depth of an expression. Later words are ignored. */
export const MAX_SEARCH_WORD_COUNT = 50;

/** Applies to the names of lists and saved filters. */
export const MAX_NAME_LENGTH = 80;
