import { connectDatabase } from '../database/connection';
import type { ServiceAdapters } from '../platform/PlatformAdapters';
import { type BackupServices, createBackupServices } from './backup';
import { createChanges } from './changes';
import { createDetailServices, type DetailServices } from './detail';
import { createExportServices, type ExportServices } from './export';
import { createFileServices, type FileServices } from './files';
import { createFormulaServices, type FormulaServices } from './formulas';
import { createImportServices, type ImportServices } from './import';
import { createJobServices, type JobServices } from './jobs';
import { createJobRunner } from './jobs/jobRunner';
import { createListServices, type ListServices } from './lists';
import { createLogServices, type LogServices } from './logs';
import { createMapServices, type MapServices } from './map';
import { createOverlayServices, type OverlayServices } from './overlays';
import { createRemoteApiServices, type RemoteApiServices } from './remoteApi';
import type { ServiceContext, StartCallback, StopCallback } from './ServiceContext';
import { createSettingsServices, type SettingsServices } from './settings';
import { createSourceServices, type SourceServices } from './sources';
import { createWaypointServices, type WaypointServices } from './waypoints';

export interface Services
  extends
    BackupServices,
    DetailServices,
    ExportServices,
    FileServices,
    FormulaServices,
    ImportServices,
    JobServices,
    ListServices,
    LogServices,
    MapServices,
    OverlayServices,
    RemoteApiServices,
    SettingsServices,
    SourceServices,
    WaypointServices {
  context: ServiceContext;
  /** Ends background work and closes the database. */
  stop(): Promise<void>;
}

/** Opens the database, builds every service and starts their background work. */
export async function startServices(platform: ServiceAdapters): Promise<Services> {
  const connection = await connectDatabase(await platform.openDatabase());
  const changes = createChanges();
  const jobRunner = createJobRunner({ database: connection.database, platform, changes });
  const startCallbacks: StartCallback[] = [() => jobRunner.failInterruptedJobs()];
  const stopCallbacks: StopCallback[] = [];
  const context: ServiceContext = {
    ...connection,
    platform,
    changes,
    jobRunner,
    onStart: (callback) => startCallbacks.push(callback),
  };

  const logServices = createLogServices(context);
  const services: Services = {
    ...createSourceServices(context),
    ...createSettingsServices(context),
    ...createListServices(context),
    ...createWaypointServices(context),
    ...createDetailServices(context),
    ...createFormulaServices(context),
    ...createJobServices(context),
    ...createImportServices(context),
    ...createFileServices(context),
    ...createOverlayServices(context),
    ...createMapServices(context),
    ...logServices,
    ...createExportServices(context),
    ...createBackupServices(context, logServices),
    ...createRemoteApiServices(context),
    context,
    async stop() {
      for (const stopCallback of stopCallbacks) await stopCallback();
      await jobRunner.cancelAll();
      await connection.closeDatabase();
    },
  };

  try {
    for (const startCallback of startCallbacks) {
      const stopCallback = await startCallback();
      if (stopCallback) stopCallbacks.push(stopCallback);
    }
  } catch (error) {
    await services.stop();
    throw error;
  }
  return services;
}
