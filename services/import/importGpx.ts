import { MAX_GPX_BYTES } from '../../config/importLimits';
import type { ImportFile } from '../../database/schema/files';
import { t } from '../../locales/i18n';
import { UserFacingError } from '../errors';
import type { RunningJob } from '../jobs/jobRunner';
import { importPartialTracks, importTracks } from '../overlays/importTracks';
import type { ServiceContext } from '../ServiceContext';
import { type BatchWriter, createBatchWriter } from './batchWriter';
import { createChangeReport } from './changeReport';
import { filterDocuments, openDocuments, type SourceDocument } from './documents';
import { readGpx } from './gpx/readGpx';
import { readTextChunks } from './textChunks';

const CHILD_DOCUMENT_PATTERN = /-wpts\.gpx$/i;

interface ReadResult {
  hasTracks: boolean;
  /** Messages for the user. An error fails the job, and a warning does not. */
  errors: string[];
  warnings: string[];
}

/** A pocket query's children usually come first. Read last, they never show without their caches. */
function sortChildrenLast(documents: SourceDocument[]): SourceDocument[] {
  const getRank = ({ entryName }: SourceDocument): number =>
    Number(CHILD_DOCUMENT_PATTERN.test(entryName ?? ''));
  return [...documents].sort((left, right) => getRank(left) - getRank(right));
}

/** An unreadable entry of a ZIP does not stop the others. */
async function readDocuments(
  documents: SourceDocument[],
  writer: BatchWriter,
  signal: AbortSignal,
): Promise<ReadResult> {
  const result: ReadResult = { hasTracks: false, errors: [], warnings: [] };
  let byteCount = 0;
  for (const document of sortChildrenLast(documents)) {
    const prefixEntryName = (message: string): string =>
      documents.length > 1 ? t('import.errors.inZipEntry', { name: document.entryName, message }) : message;
    try {
      const chunks = readTextChunks(document, (warning) => result.warnings.push(prefixEntryName(warning)));
      for await (const part of readGpx(chunks)) {
        if (signal.aborted) return result;
        result.hasTracks ||= part.hasTracks;
        await writer.add(part, byteCount + part.byteCount);
      }
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      result.errors.push(prefixEntryName(error.message));
    }
    await writer.flush();
    byteCount += document.size;
  }
  return result;
}

/** Imports a stored GPX file or ZIP. Returns whether it had any waypoint or track. */
export function importGpx(
  context: ServiceContext,
  file: ImportFile,
  job: RunningJob,
  listId: string | undefined,
): Promise<boolean> {
  return openDocuments(context.platform.files, file.path, async (allDocuments) => {
    const documents = filterDocuments(allDocuments, '.gpx');
    const totalByteCount = documents.reduce((sum, { size }) => sum + size, 0);
    if (documents.length === 0) throw new UserFacingError(t('import.errors.zipWithoutGpx'));
    if (totalByteCount > MAX_GPX_BYTES) throw new UserFacingError(t('import.errors.tooLarge'));

    const report = await createChangeReport(context.database, job.id, file.name);
    const writer = createBatchWriter(context, { job, report, totalByteCount, listId });
    const { hasTracks, errors, warnings } = await readDocuments(documents, writer, job.signal).finally(
      writer.finish,
    );
    if (errors[0] && hasTracks) await importPartialTracks(context, file, job);
    if (errors[0]) throw new UserFacingError(errors[0]);
    if (job.signal.aborted) return false;

    const { added, updated, childCount, failed } = writer.counts;
    const hasWaypoints = added + updated + childCount > 0;
    if (hasWaypoints) await context.runTransaction(report.addMissingCaches);
    // An empty file does not replace the stored one, so it must not drop that file's tracks.
    const hasOverlay = (hasWaypoints || hasTracks) && (await importTracks(context, file, job, hasTracks));
    if (!hasWaypoints && !hasOverlay && failed === 0) warnings.unshift(t('import.warnings.noWaypoints'));
    if (warnings[0]) await job.reportProgress({ error: warnings[0] });
    return hasWaypoints || hasOverlay;
  });
}
