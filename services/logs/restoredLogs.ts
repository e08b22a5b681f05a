import { eq } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { logs } from '../../database/schema/logs';
import { t } from '../../locales/i18n';
import { endPause } from './queuePause';

/** A backup's pending log may have been sent, exported or deleted since, so it waits for the user. */
export async function holdRestoredLogs(database: Database): Promise<void> {
  await database
    .update(logs)
    .set({ status: 'failed', requiresReview: true, error: t('logs.errors.restored') })
    .where(eq(logs.status, 'pending'));
  await endPause(database);
}
