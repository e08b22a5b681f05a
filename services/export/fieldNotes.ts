import { Buffer } from 'buffer';

import { format } from 'date-fns/format';
import { and, desc, eq, inArray, isNull, sql } from 'drizzle-orm';

import { type Log, logs } from '../../database/schema/logs';
import { type Waypoint, waypoints } from '../../database/schema/waypoints';
import { t } from '../../locales/i18n';
import type { LogType } from '../../types/log';
import type { TypeImage } from '../../types/waypoint';
import { UserFacingError } from '../errors';
import { mayBePosted } from '../logs/sendRules';
import type { ServiceContext } from '../ServiceContext';
import { isInIdSet } from '../waypoints/conditions';
import { getExportPath, writeFile } from './outputFiles';

type FieldNote = Pick<Log, 'type' | 'date' | 'text'> & Pick<Waypoint, 'code' | 'typeImage'>;

export interface FieldNotesExport {
  logCount: number;
  /** The logs that an attempt with an unknown outcome may have posted. */
  unconfirmedCount: number;
  /** Removes the marks that this export set. The share sheet does not report whether the user cancelled it. */
  undo(): Promise<void>;
}

const LOG_TYPE_NAMES: Record<LogType, string> = {
  found: 'Found it',
  didNotFind: "Didn't find it",
  note: 'Write note',
};

const FOUND_TYPE_NAMES: Partial<Record<TypeImage, string>> = {
  event: 'Attended',
  cito: 'Attended',
  webcam: 'Webcam Photo Taken',
};

function formatFieldNote({ code, typeImage, type, date, text }: FieldNote): string {
  const typeName = (type === 'found' && FOUND_TYPE_NAMES[typeImage]) || LOG_TYPE_NAMES[type];
  const time = date.toISOString().replace(/\.\d+Z$/, 'Z');
  // The format has no escaping, and the code of a lab cache can be a sentence.
  return `${code.replace(/[,"\r\n]/g, ' ')},${time},${typeName},"${text.replaceAll('"', "'")}"\n`;
}

/** Shares the local and failed logs among logIds, GC codes first. Without logIds, it skips exported logs and those that need a review. */
export async function shareFieldNotes(
  { database, platform, changes }: ServiceContext,
  logIds?: string[],
): Promise<FieldNotesExport> {
  const notes = await database
    .select({
      id: logs.id,
      type: logs.type,
      date: logs.date,
      text: logs.text,
      exportedAt: logs.exportedAt,
      unconfirmedUserId: logs.unconfirmedUserId,
      requiresReview: logs.requiresReview,
      code: waypoints.code,
      typeImage: waypoints.typeImage,
    })
    .from(logs)
    .innerJoin(waypoints, eq(waypoints.id, logs.waypointId))
    .where(
      and(
        inArray(logs.status, ['local', 'failed']),
        logIds ? isInIdSet(logs.id, logIds) : and(isNull(logs.exportedAt), eq(logs.requiresReview, false)),
      ),
    )
    .orderBy(desc(sql`${waypoints.sourceId} is 'gcLive'`), logs.date);
  if (notes.length === 0) throw new UserFacingError(t('export.fieldNotes.empty'));

  const newIds = notes.filter((note) => note.exportedAt === null).map((note) => note.id);
  async function setExportedAt(exportedAt: Date | null): Promise<void> {
    await database.update(logs).set({ exportedAt }).where(isInIdSet(logs.id, newIds));
    changes.publish('logs');
  }

  const path = getExportPath(`field-notes-${format(new Date(), 'yyyy-MM-dd-HHmmss')}`, 'txt');
  const bytes = Buffer.from(notes.map(formatFieldNote).join(''), 'utf16le');
  await writeFile(platform.files, path, (writer) => writer.write(bytes));
  // The marks come first: if the system ends the app behind the share sheet, Send all still skips these logs.
  await setExportedAt(new Date());
  try {
    await platform.files.shareFile(path, 'text/plain');
  } catch (error) {
    await setExportedAt(null);
    throw error;
  }
  return {
    logCount: notes.length,
    unconfirmedCount: notes.filter(mayBePosted).length,
    undo: () => setExportedAt(null),
  };
}
