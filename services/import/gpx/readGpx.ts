import { t } from '../../../locales/i18n';
import type { ImportedWaypoint } from '../../../types/importedWaypoint';
import { UserFacingError } from '../../errors';
import type { TextChunk } from '../textChunks';
import { BrokenXmlError } from '../xml/cutElements';
import { ElementSplitter, type SplitElement } from '../xml/elementSplitter';
import { decodeText, flattenSections } from '../xml/markup';
import { InvalidRecordError, parseInstant } from './values';
import { createWaypointParser } from './waypointParser';

const NAME_PATTERN = /<(?:[\w.-]+:)?name\s*>([^<]{0,200})</;
/** The first <time> of the header is the file's, unless a track or route comes before it. */
const HEADER_TIME_PATTERN = /<(?:[\w.-]+:)?(?:time\s*>([^<]*)<|trk[\s>]|rte[\s>])/;

export interface FailedRecord {
  /** The record's code, or its position in the file. */
  label: string;
  reason: string;
}

/** What one chunk of text completed. */
export interface GpxPart {
  waypoints: ImportedWaypoint[];
  failures: FailedRecord[];
  /** When the file was produced, or null when it does not say. */
  listedAt: Date | null;
  hasTracks: boolean;
  byteCount: number;
}

function readListedAt(header: string): Date | null {
  const timestamp = HEADER_TIME_PATTERN.exec(flattenSections(header) ?? header)?.[1];
  return timestamp ? parseInstant(decodeText(timestamp)) : null;
}

function describeFailure(xml: string, position: number, reason: string): FailedRecord {
  const code = decodeText(NAME_PATTERN.exec(xml)?.[1] ?? '');
  return { label: code || t('import.failures.position', { position }), reason };
}

/** Yields every complete record, and only then throws for a truncated file or an exceeded limit. */
export async function* readGpx(chunks: AsyncIterable<TextChunk>): AsyncGenerator<GpxPart> {
  let hasTracks = false;
  let byteCount = 0;
  let recordCount = 0;
  let listedAt: Date | null = null;
  const parseWaypoint = createWaypointParser();
  const splitter = new ElementSplitter({
    rootName: 'gpx',
    elementNames: ['wpt'],
    wrongFormatMessage: t('import.errors.notGpx'),
    onStartTag: (name) => (hasTracks ||= name === 'trk' || name === 'rte'),
  });

  function readElement({ xml, defect }: SplitElement, part: Pick<GpxPart, 'waypoints' | 'failures'>): void {
    if (++recordCount === 1) listedAt = readListedAt(splitter.header);
    try {
      if (defect) throw new InvalidRecordError(t(`import.failures.${defect}`));
      part.waypoints.push(parseWaypoint(xml));
    } catch (error) {
      if (!(error instanceof InvalidRecordError || error instanceof BrokenXmlError)) throw error;
      const reason = error instanceof BrokenXmlError ? t('import.failures.brokenXml') : error.message;
      part.failures.push(describeFailure(xml, recordCount, reason));
    }
  }

  function* readPart(elements: Iterable<SplitElement>): Generator<GpxPart> {
    const part = { waypoints: [], failures: [] };
    try {
      for (const element of elements) readElement(element, part);
    } finally {
      yield { ...part, listedAt, hasTracks, byteCount };
    }
  }

  for await (const chunk of chunks) {
    byteCount = chunk.byteCount;
    yield* readPart(splitter.push(chunk.text));
  }
  yield* readPart(splitter.end());
  if (!splitter.isComplete) throw new UserFacingError(t('import.errors.endsEarly'));
}
