import { z } from 'zod';

const cursorSchema = z.tuple([z.number(), z.string(), z.string()]);

/** The sort keys of a page's last row: the value of buildSortValue, sortName and id. */
export type Cursor = z.infer<typeof cursorSchema>;

export class InvalidCursorError extends Error {
  override name = 'InvalidCursorError';
}

export function encodeCursor(cursor: Cursor): string {
  return JSON.stringify(cursor);
}

export function decodeCursor(text: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(text));
  } catch (error) {
    throw new InvalidCursorError(`cursor must be the nextCursor of a page, got ${text}`, { cause: error });
  }
}
