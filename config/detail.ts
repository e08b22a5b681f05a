export const LOG_PAGE_SIZE = 20;

/** HTML with more tags than this is shown as plain text, because each tag becomes a native view. */
export const MAX_HTML_TAG_COUNT = 6000;

/** Elements nested deeper than this keep only their text, because the renderer recurses. */
export const MAX_HTML_DEPTH = 24;

/** Lists and quotations nested deeper than this are not indented further. */
export const MAX_HTML_INDENT_COUNT = 3;
