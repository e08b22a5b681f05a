import { eq } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { type WaypointDetails, waypointDetails } from '../../database/schema/listings';
import type { Coordinates } from '../../types/geo';
import type { CacheSize, Pin, TypeImage } from '../../types/waypoint';
import type { ServiceContext } from '../ServiceContext';
import {
  getCorrectionColumns,
  getNameColumns,
  getPositionColumns,
  getTypeColumns,
  insertUserWaypoint,
  readWaypoint,
  updateWaypoint,
} from './waypointWrites';

/** An absent field is unchanged, so an import can still update what the user did not touch. */
export interface WaypointEdit {
  /** On an imported waypoint, an empty name restores the listing's. */
  name?: string;
  pin?: Pin;
  /** On an imported waypoint these are the corrected coordinates. */
  coordinates?: Coordinates | null;
  note?: string;
  // The fields below apply only to a waypoint that the user created.
  typeImage?: TypeImage;
  size?: CacheSize | null;
  difficulty?: number | null;
  terrain?: number | null;
  description?: string;
  hint?: string;
}

export interface EditService {
  /** Creates a child of parentId, or a plain waypoint when it is null. Returns the id. */
  create(parentId: string | null, edit: WaypointEdit): Promise<string>;
  update(waypointId: string, edit: WaypointEdit): Promise<void>;
  setCorrectedCoordinates(waypointId: string, coordinates: Coordinates | null): Promise<void>;
  setNote(waypointId: string, note: string): Promise<void>;
}

async function updateDetails(
  database: Database,
  waypointId: string,
  columns: Partial<WaypointDetails>,
): Promise<void> {
  if (Object.values(columns).every((value) => value === undefined)) return;
  await database.update(waypointDetails).set(columns).where(eq(waypointDetails.waypointId, waypointId));
}

function getNoteColumns(note: string): Partial<WaypointDetails> {
  return { note: note === '' ? null : note, isNoteEditedByUser: true };
}

async function applyEdit(transaction: Database, waypointId: string, edit: WaypointEdit): Promise<void> {
  const { name, pin, coordinates, note, typeImage, size, difficulty, terrain, description, hint } = edit;
  const waypoint = await readWaypoint(transaction, waypointId);
  await updateWaypoint(transaction, waypoint, {
    pin,
    ...(name !== undefined && getNameColumns(waypoint, name.trim())),
    ...(coordinates !== undefined && getPositionColumns(waypoint, coordinates)),
    ...(waypoint.isUserCreated && { size, difficulty, terrain, ...(typeImage && getTypeColumns(typeImage)) }),
  });
  await updateDetails(transaction, waypointId, {
    ...(note !== undefined && getNoteColumns(note)),
    ...(waypoint.isUserCreated && { description, hint }),
  });
}

export function createEditService({
  database,
  runTransaction,
  changes,
  platform,
}: ServiceContext): EditService {
  return {
    async create(parentId, edit) {
      const id = platform.createUuid();
      await runTransaction(async (transaction) => {
        const parent = parentId === null ? null : await readWaypoint(transaction, parentId);
        await insertUserWaypoint(transaction, {
          id,
          parent,
          name: '',
          typeImage: 'userPoint',
          coordinates: null,
        });
        await applyEdit(transaction, id, edit);
      });
      changes.publish('waypoints');
      return id;
    },

    async update(waypointId, edit) {
      await runTransaction((transaction) => applyEdit(transaction, waypointId, edit));
      changes.publish('waypoints');
    },

    async setCorrectedCoordinates(waypointId, coordinates) {
      await runTransaction(async (transaction) => {
        const waypoint = await readWaypoint(transaction, waypointId);
        await updateWaypoint(transaction, waypoint, getCorrectionColumns(waypoint, coordinates));
      });
      changes.publish('waypoints');
    },

    async setNote(waypointId, note) {
      await updateDetails(database, waypointId, getNoteColumns(note));
      changes.publish('notes');
    },
  };
}
