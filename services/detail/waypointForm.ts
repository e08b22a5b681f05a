import { t } from '../../locales/i18n';
import type { Coordinates } from '../../types/geo';
import type { CacheSize, Pin, TypeImage } from '../../types/waypoint';
import { formatCoordinates, readCoordinates, toCoordinates } from '../../utils/coordinates';
import type { WaypointDetail } from './detailService';
import type { WaypointEdit } from './editService';

export interface WaypointFormValues {
  name: string;
  coordinates: string;
  pin: Pin;
  note: string;
  typeImage: TypeImage;
  size: CacheSize | null;
  difficulty: number | null;
  terrain: number | null;
  description: string;
  hint: string;
}

export function getBlankFormValues(typeImage: TypeImage, coordinates?: Coordinates): WaypointFormValues {
  return {
    name: '',
    coordinates: coordinates ? formatCoordinates(coordinates) : '',
    pin: 'default',
    note: '',
    typeImage,
    size: null,
    difficulty: null,
    terrain: null,
    description: '',
    hint: '',
  };
}

export function getFormValues({ waypoint, details }: WaypointDetail): WaypointFormValues {
  const coordinates = waypoint.isUserCreated
    ? toCoordinates(waypoint.displayLat, waypoint.displayLon)
    : toCoordinates(waypoint.correctedLat, waypoint.correctedLon);
  return {
    name: waypoint.customName ?? waypoint.name,
    coordinates: coordinates ? formatCoordinates(coordinates) : '',
    pin: waypoint.pin,
    note: details.note ?? '',
    typeImage: waypoint.typeImage,
    size: waypoint.size,
    difficulty: waypoint.difficulty,
    terrain: waypoint.terrain,
    description: details.description,
    hint: details.hint,
  };
}

/** Returns the error for the user, or null. */
export function validateCoordinatesText(text: string, isRequired: boolean): string | null {
  if (text.trim() === '') return isRequired ? t('detail.edit.coordinatesRequired') : null;
  const { problem } = readCoordinates(text);
  return problem && t(`detail.coordinates.problems.${problem}`);
}

/**
 * Returns the fields of valid values that differ from storedValues, or all of them when it is null.
 * Untouched coordinates thus keep their precision, and stay open to imports.
 */
export function buildEdit(
  values: WaypointFormValues,
  storedValues: WaypointFormValues | null,
  reference: Coordinates | null,
): WaypointEdit {
  const { coordinates, ...edit }: Partial<WaypointFormValues> = Object.fromEntries(
    Object.entries(values).filter(
      ([key, value]) => value !== storedValues?.[key as keyof WaypointFormValues],
    ),
  );
  if (coordinates === undefined) return edit;
  return { ...edit, coordinates: readCoordinates(coordinates, reference).coordinates };
}
