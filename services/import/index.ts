import { t } from '../../locales/i18n';
import type { ExternalFile } from '../../platform/files';
import { getErrorMessage, UserFacingError } from '../errors';
import type { EnqueuedJob } from '../jobs/jobRunner';
import type { ServiceContext } from '../ServiceContext';
import {
  copyIntoStorage,
  deleteUnlistedCopies,
  type FileCopy,
  getStoredFile,
  importFileCopy,
  type ImportOptions,
  reimportFile,
} from './storedFiles';

export interface ImportServices {
  imports: {
    /** Copies GPX, ZIP, KML or KMZ files into the app's storage, and queues one job for each. */
    importExternalFiles(files: ExternalFile[], options?: ImportOptions): Promise<EnqueuedJob[]>;
    importStoredFile(fileId: string): Promise<EnqueuedJob>;
  };
}

export function createImportServices(context: ServiceContext): ImportServices {
  const { jobRunner, platform } = context;
  context.onStart(() => deleteUnlistedCopies(context));

  function enqueueCopyFailure(title: string, cause: unknown): Promise<EnqueuedJob> {
    const isStorageFull = getErrorMessage(cause) === t('common.errors.storageFull');
    const error = isStorageFull ? cause : new UserFacingError(t('import.errors.cannotOpen'), { cause });
    return jobRunner.enqueue({ kind: 'import', title, run: () => Promise.reject(error) });
  }

  async function enqueueCopy(copy: FileCopy, options: ImportOptions): Promise<EnqueuedJob> {
    let hasStarted = false;
    const { id, finished } = await jobRunner.enqueue({
      kind: 'import',
      title: copy.name,
      run(job) {
        hasStarted = true;
        return importFileCopy(context, copy, job, options);
      },
    });
    // A job that is cancelled in the queue never runs.
    return {
      id,
      finished: finished.then(() => (hasStarted ? undefined : platform.files.deletePath(copy.path))),
    };
  }

  return {
    imports: {
      async importExternalFiles(files, options = {}) {
        const enqueuedJobs: EnqueuedJob[] = [];
        for (const file of files) {
          // The copy is made before the job's turn, because the permission to read the file is temporary.
          const enqueuedJob = await copyIntoStorage(context, file).then(
            (copy) => enqueueCopy(copy, options),
            (error: unknown) => enqueueCopyFailure(file.name, error),
          );
          enqueuedJobs.push(enqueuedJob);
        }
        return enqueuedJobs;
      },

      async importStoredFile(fileId) {
        const { name } = await getStoredFile(context, fileId);
        return jobRunner.enqueue({
          kind: 'import',
          title: name,
          run: (job) => reimportFile(context, fileId, job),
        });
      },
    },
  };
}
