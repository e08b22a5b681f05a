import { and, eq, ne } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { type Source, sources } from '../../database/schema/sources';
import type { ApiSchemas } from '../../types/api';
import { SOURCE_IDS, type SourceId } from '../../types/source';
import type { ServiceContext } from '../ServiceContext';

function getTokenRefKey(sourceId: SourceId): string {
  return `tokenRef.${sourceId.replace(':', '.')}`;
}

export function listSources(database: Database): Promise<Source[]> {
  return database.select().from(sources).orderBy(sources.order);
}

export async function findSource(database: Database, sourceId: SourceId | null): Promise<Source | null> {
  if (sourceId === null) return null;
  return (await database.select().from(sources).where(eq(sources.id, sourceId)).get()) ?? null;
}

/** A source in error still has its account, so logs wait for it. */
export function acceptsLogs(source: Source | null): source is Source {
  return source !== null && source.supportsLiveLogging && source.status !== 'notConnected';
}

export function allowsLiveImport(source: Source): boolean {
  return source.supportsLiveImport && source.status === 'connected';
}

/** Skips a source that this version of the app does not know. */
export async function storeSources(
  context: ServiceContext,
  apiSources: ApiSchemas['Source'][],
): Promise<void> {
  const { secureStorage } = context.platform;
  for (const apiSource of apiSources) {
    const id = SOURCE_IDS.find((sourceId) => sourceId === apiSource.id);
    if (!id) continue;
    const columns = {
      kind: apiSource.kind,
      siteUrlKey: apiSource.site,
      order: SOURCE_IDS.indexOf(id),
      status: apiSource.status,
      isAvailable: apiSource.available,
      supportsLiveImport: apiSource.capabilities.liveImport,
      supportsLiveLogging: apiSource.capabilities.liveLogging,
      connectMethod: apiSource.connectMethod,
      accountId: apiSource.account?.id ?? null,
      accountName: apiSource.account?.username ?? null,
    };
    await context.database
      .insert(sources)
      .values({ id, ...columns })
      .onConflictDoUpdate({ target: sources.id, set: columns });
    if (apiSource.tokenRef === null) await secureStorage.deleteItem(getTokenRefKey(id));
    else await secureStorage.setItem(getTokenRefKey(id), apiSource.tokenRef);
  }
  context.changes.publish('sources');
}

export async function markSourceDisconnected(context: ServiceContext, sourceId: SourceId): Promise<void> {
  await context.database
    .update(sources)
    .set({ status: 'notConnected', accountId: null, accountName: null, lastSync: null })
    .where(eq(sources.id, sourceId));
  await context.platform.secureStorage.deleteItem(getTokenRefKey(sourceId));
  context.changes.publish('sources');
}

/** Without sourceId, it marks every connected source. */
export async function markSourcesInError(context: ServiceContext, sourceId?: SourceId): Promise<void> {
  await context.database
    .update(sources)
    .set({ status: 'error' })
    .where(and(ne(sources.status, 'notConnected'), sourceId && eq(sources.id, sourceId)));
  context.changes.publish('sources');
}

export async function markSourceSynced(context: ServiceContext, sourceId: SourceId): Promise<void> {
  await context.database.update(sources).set({ lastSync: new Date() }).where(eq(sources.id, sourceId));
  context.changes.publish('sources');
}

export async function deleteSources(context: ServiceContext): Promise<void> {
  await context.database.delete(sources);
  for (const sourceId of SOURCE_IDS)
    await context.platform.secureStorage.deleteItem(getTokenRefKey(sourceId));
  context.changes.publish('sources');
}
