import { MAX_LISTED_FAILURE_COUNT } from '../../config/importLimits';
import { MAX_KML_BYTES } from '../../config/overlays';
import type { ImportFile } from '../../database/schema/files';
import { t } from '../../locales/i18n';
import type { ShapeStyle } from '../../types/overlay';
import { UserFacingError } from '../errors';
import { deleteFile } from '../files/deleteFile';
import { buildJobRecordInserts } from '../import/changeReport';
import { filterDocuments, openDocuments, type SourceDocument } from '../import/documents';
import type { FailedRecord } from '../import/gpx/readGpx';
import { readTextChunks, type TextChunk } from '../import/textChunks';
import type { RunningJob } from '../jobs/jobRunner';
import type { ServiceContext } from '../ServiceContext';
import { createKmlStyleSheet } from './kml/kmlStyles';
import { readKml } from './kml/readKml';
import { hasOverlay, type OverlayWriter, writeOverlay } from './overlayWriter';
import { formatShapeCounts } from './shapeSummary';

const PROGRESS_STEP = 0.05;

/** What the documents of one file have yielded so far, apart from the shapes. */
interface KmlResult {
  styles: ShapeStyle[];
  failures: FailedRecord[];
  warning: string | null;
}

async function readDocuments(
  documents: SourceDocument[],
  job: RunningJob,
  writer: OverlayWriter,
  result: KmlResult,
): Promise<void> {
  const totalBytes = documents.reduce((sum, { size }) => sum + size, 0);
  if (documents.length === 0) throw new UserFacingError(t('overlays.errors.noDocument'));
  if (totalBytes > MAX_KML_BYTES) throw new UserFacingError(t('overlays.errors.tooLarge'));
  let readByteCount = 0;
  let progress = 0;

  async function* readChunks(document: SourceDocument): AsyncGenerator<TextChunk> {
    const startByteCount = readByteCount;
    for await (const chunk of readTextChunks(document, (message) => (result.warning = message))) {
      if (job.signal.aborted) throw new Error(`job ${job.id} was cancelled`);
      readByteCount = startByteCount + chunk.byteCount;
      // A ZIP entry can hold more than it declares.
      if (readByteCount > MAX_KML_BYTES) throw new UserFacingError(t('overlays.errors.tooLarge'));
      yield chunk;
      if (Math.min(1, readByteCount / totalBytes) < progress + PROGRESS_STEP) continue;
      progress = Math.min(1, readByteCount / totalBytes);
      await job.reportProgress({ progress, summary: formatShapeCounts(writer.counts) });
    }
  }

  for (const document of documents) {
    // Style ids are unique only within a document.
    const styleSheet = createKmlStyleSheet();
    try {
      await readKml(readChunks(document), {
        styleSheet,
        onShape: (geometry, styleIndex) => writer.addShape(geometry, result.styles.length + styleIndex),
        onFailure: (failure) => result.failures.push(failure),
      });
    } finally {
      result.styles = result.styles.concat(styleSheet.resolveStyles());
    }
  }
}

async function reportFailures(
  context: ServiceContext,
  job: RunningJob,
  failures: FailedRecord[],
): Promise<void> {
  if (failures.length === 0) return;
  const listedFailures = failures.slice(0, MAX_LISTED_FAILURE_COUNT);
  const statements = await buildJobRecordInserts(job.id, [], listedFailures);
  await context.commitBatch(async () => ({ statements, result: undefined }));
  await job.reportProgress({ failed: failures.length });
}

async function writeShapes(
  context: ServiceContext,
  file: ImportFile,
  job: RunningJob,
  writer: OverlayWriter,
): Promise<void> {
  const result: KmlResult = { styles: [], failures: [], warning: null };
  let problem: string | null = null;
  try {
    await openDocuments(context.platform.files, file.path, (documents) =>
      readDocuments(filterDocuments(documents, '.kml'), job, writer, result),
    );
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
    problem = error.message;
  } finally {
    await job.reportProgress({ summary: null });
  }
  await reportFailures(context, job, result.failures);

  if (writer.isEmpty() && !problem) {
    problem = t(result.failures.length > 0 ? 'overlays.errors.noValidShapes' : 'overlays.errors.noShapes');
  }
  if (problem && (await hasOverlay(context, file.id))) {
    throw new UserFacingError(`${problem} ${t('overlays.errors.previousKept')}`);
  }
  if (!writer.isEmpty()) {
    const bounds = await writer.commit(file.id, result.styles);
    await job.reportProgress({ bounds, summary: formatShapeCounts(writer.counts), error: result.warning });
  }
  if (problem) throw new UserFacingError(problem);
}

/**
 * Stores the shapes of the KML or KMZ at file.path. Only a complete file replaces the overlay that file.id
 * already has, and it throws whenever it did not. A file that ends up with no overlay is deleted.
 */
export async function importOverlay(
  context: ServiceContext,
  file: ImportFile,
  job: RunningJob,
): Promise<void> {
  try {
    await writeOverlay(context, (writer) => writeShapes(context, file, job, writer));
  } finally {
    if (!(await hasOverlay(context, file.id))) await deleteFile(context, file.id);
  }
}
