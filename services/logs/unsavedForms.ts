import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { logs, type UnsavedLogForm, unsavedLogForms } from '../../database/schema/logs';

/** A condition on logs: the user has typed in the form of this log, or of a new log on its cache, and not saved. */
export const HAS_UNSAVED_FORM = sql`exists (
  select 1 from ${unsavedLogForms} where ${unsavedLogForms.key} in (${logs.id}, ${logs.waypointId}))`;

export async function findUnsavedForm(database: Database, key: string): Promise<UnsavedLogForm | undefined> {
  return database.select().from(unsavedLogForms).where(eq(unsavedLogForms.key, key)).get();
}

export async function storeUnsavedForm(database: Database, form: UnsavedLogForm): Promise<void> {
  await database
    .insert(unsavedLogForms)
    .values(form)
    .onConflictDoUpdate({ target: unsavedLogForms.key, set: { formValues: form.formValues } });
}

export async function deleteUnsavedForm(database: Database, key: string): Promise<void> {
  await database.delete(unsavedLogForms).where(eq(unsavedLogForms.key, key));
}
