import { reportError } from '../errors';
import type { ServiceContext } from '../ServiceContext';
import { createLiveImportService, type LiveImportService } from './liveImportService';
import { createSessionService, type SessionService } from './sessionService';
import { readSession } from './sessionStorage';
import { createSourceService, type SourceService } from './sourceService';
import { deleteSources } from './sourceStore';

export interface SourceServices {
  session: SessionService;
  sources: SourceService;
  liveImport: LiveImportService;
}

export function createSourceServices(context: ServiceContext): SourceServices {
  const { connectivity, secureStorage } = context.platform;
  const sources = createSourceService(context);

  async function reconcileSources(signal: AbortSignal): Promise<void> {
    if (await readSession(secureStorage)) {
      if (await connectivity.isOnline()) await sources.refresh(signal);
    } else if ((await sources.list()).length > 0) {
      // A system backup restores the database to a new phone without the secure storage.
      await deleteSources(context);
    }
  }

  /** After a sign-in whose refresh failed, the sources are missing or still in error, and their logs wait. */
  async function recoverSources(signal: AbortSignal): Promise<void> {
    const storedSources = await sources.list();
    const isStale = storedSources.length === 0 || storedSources.some(({ status }) => status === 'error');
    if (isStale) await reconcileSources(signal);
  }

  context.onStart(async () => {
    const controller = new AbortController();
    const handleError = (error: unknown): void => void reportError(error);
    let reconciliation = reconcileSources(controller.signal).catch(handleError);
    const unsubscribe = connectivity.subscribe(() => {
      reconciliation = reconciliation.then(() => recoverSources(controller.signal)).catch(handleError);
    });
    return () => {
      unsubscribe();
      controller.abort();
      return reconciliation;
    };
  });

  return {
    session: createSessionService(context, sources),
    sources,
    liveImport: createLiveImportService(context),
  };
}
