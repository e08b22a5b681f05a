export {
  type CoordinatesProblem,
  findCoordinates,
  getCoordinatesKey,
  parseCoordinates,
  readCoordinates,
  scanCoordinates,
} from './findCoordinates';
export {
  COORDINATE_FORMATS,
  type CoordinateFormat,
  formatCoordinates,
  toCoordinates,
} from './formatCoordinates';
export { normalizeNotation } from './normalizeNotation';
