export {
  type CoordinatesProblem,
  findCoordinates,
  getCoordinatesKey,
  isWest,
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
export { normalizeNotation } from './normalizeNotation';
