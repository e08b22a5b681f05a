import { eq } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { storedValues } from '../../database/schema/settings';

/** Returns undefined when key has no value. */
export async function readStoredValue(database: Database, key: string): Promise<unknown> {
  const row = await database.select().from(storedValues).where(eq(storedValues.key, key)).get();
  return row?.value;
}

export async function writeStoredValue(database: Database, key: string, value: unknown): Promise<void> {
  await database
    .insert(storedValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: storedValues.key, set: { value } });
}
