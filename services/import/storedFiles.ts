import { and, eq } from 'drizzle-orm';

import { type ImportFile, importFiles } from '../../database/schema/files';
import { jobs } from '../../database/schema/jobs';
import { t } from '../../locales/i18n';
import type { ExternalFile } from '../../platform/files';
import { UserFacingError } from '../errors';
import { deleteFile } from '../files/deleteFile';
import type { RunningJob } from '../jobs/jobRunner';
import { importOverlay } from '../overlays/importOverlay';
import type { ServiceContext } from '../ServiceContext';
import { detectFileKind } from './fileKind';
import { importGpx } from './importGpx';

export const IMPORT_DIRECTORY = 'imports';

export interface FileCopy {
  name: string;
  path: string;
  bytes: number;
}

export interface ImportOptions {
  /** The list that receives the file's caches and plain waypoints. */
  listId?: string;
}

/** Returns whether the file had anything to show. */
async function importContent(
  context: ServiceContext,
  file: ImportFile,
  job: RunningJob,
  options: ImportOptions,
): Promise<boolean> {
  if (file.kind === 'gpx') return importGpx(context, file, job, options.listId);
  await importOverlay(context, file, job);
  return true;
}

export async function copyIntoStorage({ platform }: ServiceContext, file: ExternalFile): Promise<FileCopy> {
  const path = `${IMPORT_DIRECTORY}/${platform.createUuid()}`;
  try {
    await platform.files.copyExternalFile(file, path);
  } catch (error) {
    await platform.files.deletePath(path);
    throw error;
  }
  const reader = await platform.files.openReader(path);
  await reader.close();
  return { name: file.name, path, bytes: reader.size };
}

async function hasStoredRecords({ database }: ServiceContext, jobId: string): Promise<boolean> {
  const job = await database.select().from(jobs).where(eq(jobs.id, jobId)).get();
  return job !== undefined && (job.added + job.updated + job.childCount > 0 || job.bounds !== null);
}

/** The row is written first, so that an import that is cancelled or killed can be started again from Files. */
async function importNewFile(
  context: ServiceContext,
  file: ImportFile,
  job: RunningJob,
  options: ImportOptions,
): Promise<void> {
  await context.database.insert(importFiles).values(file);
  context.changes.publish('files');
  try {
    await importContent(context, file, job, options);
  } catch (error) {
    const isUnreadable =
      file.kind === 'gpx' && error instanceof UserFacingError && !(await hasStoredRecords(context, job.id));
    if (isUnreadable) await deleteFile(context, file.id);
    throw error;
  }
}

/** The previous copy stays until the new one has been read to its end. The id stays, since overlays refer to it. */
async function replaceFile(
  context: ServiceContext,
  previous: ImportFile,
  copy: FileCopy,
  job: RunningJob,
  options: ImportOptions,
): Promise<void> {
  const values = { ...copy, importedAt: new Date() };
  const hasContent = await importContent(context, { ...previous, ...values }, job, options);
  if (!hasContent) return;
  await context.database.update(importFiles).set(values).where(eq(importFiles.id, previous.id));
  context.changes.publish('files');
  if (previous.path !== copy.path) await context.platform.files.deletePath(previous.path);
}

/** Imports copy, which replaces the stored file of the same name. It is deleted unless it ends up listed. */
export async function importFileCopy(
  context: ServiceContext,
  copy: FileCopy,
  job: RunningJob,
  options: ImportOptions,
): Promise<void> {
  const { database, platform } = context;
  try {
    const kind = await detectFileKind(platform.files, copy.path, copy.name);
    const previous = await database
      .select()
      .from(importFiles)
      .where(and(eq(importFiles.name, copy.name), eq(importFiles.kind, kind)))
      .get();
    if (previous) return await replaceFile(context, previous, copy, job, options);
    const file = { ...copy, id: platform.createUuid(), kind, enabled: true, importedAt: new Date() };
    await importNewFile(context, file, job, options);
  } finally {
    const isListed = (await database.$count(importFiles, eq(importFiles.path, copy.path))) > 0;
    if (!isListed) await platform.files.deletePath(copy.path);
  }
}

export async function getStoredFile({ database }: ServiceContext, fileId: string): Promise<ImportFile> {
  const file = await database.select().from(importFiles).where(eq(importFiles.id, fileId)).get();
  if (!file) throw new UserFacingError(t('import.errors.fileDeleted'));
  return file;
}

export async function reimportFile(context: ServiceContext, fileId: string, job: RunningJob): Promise<void> {
  const file = await getStoredFile(context, fileId);
  const storedPaths = await context.platform.files.listFiles(IMPORT_DIRECTORY);
  if (!storedPaths.includes(file.path)) throw new UserFacingError(t('import.errors.fileDeleted'));
  await replaceFile(context, file, { name: file.name, path: file.path, bytes: file.bytes }, job, {});
}

/** Deletes the copies of imports that were queued, or replacing a file, when the app was closed. */
export async function deleteUnlistedCopies({ database, platform }: ServiceContext): Promise<void> {
  const listedFiles = await database.select({ path: importFiles.path }).from(importFiles);
  const listedPaths = new Set(listedFiles.map(({ path }) => path));
  for (const path of await platform.files.listFiles(IMPORT_DIRECTORY)) {
    if (!listedPaths.has(path)) await platform.files.deletePath(path);
  }
}
