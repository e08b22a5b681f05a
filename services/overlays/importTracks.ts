import { eq } from 'drizzle-orm';
import type { Position } from 'geojson';

import type { ImportFile } from '../../database/schema/files';
import { jobs } from '../../database/schema/jobs';
import { overlays } from '../../database/schema/overlays';
import { t } from '../../locales/i18n';
import { UserFacingError } from '../errors';
import { filterDocuments, openDocuments, type SourceDocument } from '../import/documents';
import { readTextChunks } from '../import/textChunks';
import { ElementSplitter, type SplitElement } from '../import/xml/elementSplitter';
import { findAttribute } from '../import/xml/markup';
import type { RunningJob } from '../jobs/jobRunner';
import type { ServiceContext } from '../ServiceContext';
import { toShapeStyle } from './kml/kmlStyles';
import { hasOverlay, type OverlayWriter, writeOverlay } from './overlayWriter';
import { createLines, parsePosition } from './positions';
import { publishShapeChange } from './publishShapeChange';
import { formatShapeCounts } from './shapeSummary';

/** Garmin lists the course of the road between two route points as <gpxx:rpt> elements. */
const POINT_TAG_PATTERN = /<(?:[\w.-]+:)?(?:trkpt|rtept|rpt)\s([^<>]*)/g;

/** A receiver with no fix writes 0,0 or nothing. The line goes on at the next valid point. */
function readPositions({ localName, xml }: SplitElement): Position[] {
  if (localName === 'wpt') return [];
  return [...xml.matchAll(POINT_TAG_PATTERN)].flatMap(([, attributeText = '']) => {
    const position = parsePosition(findAttribute(attributeText, 'lon'), findAttribute(attributeText, 'lat'));
    return position?.some((value) => value !== 0) ? [position] : [];
  });
}

/** Adds one line for each track segment and each route. */
async function readLines(document: SourceDocument, job: RunningJob, writer: OverlayWriter): Promise<void> {
  let currentLine: Position[] = [];
  const endedLines: Position[][] = [];
  const splitter = new ElementSplitter({
    rootName: 'gpx',
    elementNames: ['wpt', 'trkpt', 'rtept'],
    wrongFormatMessage: t('import.errors.notGpx'),
    onStartTag(localName) {
      if (!['trk', 'trkseg', 'rte'].includes(localName)) return;
      endedLines.push(currentLine);
      currentLine = [];
    },
  });

  async function readElements(elements: Iterable<SplitElement>): Promise<void> {
    for (const element of elements) readPositions(element).forEach((position) => currentLine.push(position));
    for (const line of endedLines.splice(0).flatMap(createLines)) await writer.addShape(line, 0);
  }

  // The import of the waypoints reads the same text, and reports what is wrong with it.
  try {
    for await (const { text } of readTextChunks(document, () => undefined)) {
      if (job.signal.aborted) throw new Error(`job ${job.id} was cancelled`);
      await readElements(splitter.push(text));
    }
    await readElements(splitter.end());
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
  }
  for (const line of createLines(currentLine)) await writer.addShape(line, 0);
}

async function writeTracks(
  context: ServiceContext,
  file: ImportFile,
  job: RunningJob,
  writer: OverlayWriter,
): Promise<boolean> {
  await openDocuments(context.platform.files, file.path, async (documents) => {
    for (const document of filterDocuments(documents, '.gpx')) await readLines(document, job, writer);
  });
  if (writer.isEmpty()) return false;

  const jobRow = await context.database.select().from(jobs).where(eq(jobs.id, job.id)).get();
  const fileHasWaypoints = !!jobRow && jobRow.added + jobRow.updated + jobRow.childCount > 0;
  const bounds = await writer.commit(file.id, [toShapeStyle({}, 'LineString')], { fileHasWaypoints });
  await job.reportProgress({ summary: formatShapeCounts(writer.counts), bounds: jobRow?.bounds ?? bounds });
  return true;
}

/**
 * Replaces the overlay of a GPX file with its tracks and routes, and returns whether it has any.
 * hasTracks is false when the caller saw no <trk> or <rte>, which saves reading the file again.
 */
export async function importTracks(
  context: ServiceContext,
  file: ImportFile,
  job: RunningJob,
  hasTracks: boolean,
): Promise<boolean> {
  if (hasTracks && (await writeOverlay(context, (writer) => writeTracks(context, file, job, writer))))
    return true;
  const deletedOverlays = await context.database
    .delete(overlays)
    .where(eq(overlays.fileId, file.id))
    .returning();
  if (deletedOverlays.length > 0) publishShapeChange(context.changes);
  return false;
}

/** Stores what can be read of the tracks of a damaged file, unless an earlier version of it has an overlay. */
export async function importPartialTracks(
  context: ServiceContext,
  file: ImportFile,
  job: RunningJob,
): Promise<void> {
  if (!(await hasOverlay(context, file.id))) await importTracks(context, file, job, true);
}
