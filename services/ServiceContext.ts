import type { DatabaseConnection } from '../database/connection';
import type { ServiceAdapters } from '../platform/PlatformAdapters';
import type { Changes } from './changes';
import type { JobRunner } from './jobs/jobRunner';

export interface ServiceContext extends DatabaseConnection {
  platform: ServiceAdapters;
  changes: Changes;
  jobRunner: JobRunner;
  /** Registers work for after all services exist. It may return a function that ends the work. */
  onStart(callback: StartCallback): void;
}

export type StopCallback = () => void | Promise<void>;
export type StartCallback = () => Promise<StopCallback | void>;
