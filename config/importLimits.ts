/** The GPX entries of one file, after unzipping. */
export const MAX_GPX_BYTES = 2 * 1024 ** 3;
/** One <wpt> element, in UTF-16 code units. */
export const MAX_RECORD_LENGTH = 16 * 1024 ** 2;
/** What fast-xml-parser receives of a record. It needs about 60 bytes of memory a character. */
export const MAX_STRUCTURE_LENGTH = 1024 ** 2;
export const MAX_NESTING_DEPTH = 100;
export const MAX_ZIP_ENTRY_COUNT = 1000;
/** A ZIP entry up to this size is held in memory until its CRC is checked. A full pocket query has about 10 MB. */
export const MAX_BUFFERED_ENTRY_BYTES = 16 * 1024 ** 2;
/** A job counts every failed record, and lists this many. */
export const MAX_LISTED_FAILURE_COUNT = 1000;
