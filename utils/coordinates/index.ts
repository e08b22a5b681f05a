export {
  type CoordinatesProblem,
  findCoordinates,
  getCoordinatesKey,
  parseCoordinates,
  readCoordinates,
  scanCoordinates,
  validateCoordinates,
} from './findCoordinates';
export {
  COORDINATE_FORMATS,
  type CoordinateFormat,
  formatCoordinates,
  keepHalvesUnbroken,
  toCoordinates,
} from './formatCoordinates';
export { EAST_OR_WEST_SOURCE, isSouth, isWest, NORTH_OR_SOUTH_SOURCE } from './hemispheres';
export { normalizeNotation } from './normalizeNotation';
