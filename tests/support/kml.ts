export const WORLD_BOUNDS = { south: -90, west: -180, north: 90, east: 180 };

export function createKml(...elements) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:gx="http://www.google.com/kml/ext/2.2">
<Document>${elements.join('\n')}</Document></kml>`;
}

export function createPlacemark(...elements) {
  return `<Placemark>${elements.join('')}</Placemark>`;
}

/** positions are [lon, lat] pairs. */
function createCoordinates(positions) {
  return `<coordinates>${positions.map((position) => position.join()).join(' ')}</coordinates>`;
}

export function createPoint(position) {
  return `<Point>${createCoordinates([position])}</Point>`;
}

export function createLine(positions) {
  return `<LineString>${createCoordinates(positions)}</LineString>`;
}

export function createPolygon(outline, ...holes) {
  const createBoundary = (name, ring) =>
    `<${name}><LinearRing>${createCoordinates(ring)}</LinearRing></${name}>`;
  const holeElements = holes.map((hole) => createBoundary('innerBoundaryIs', hole));
  return `<Polygon>${createBoundary('outerBoundaryIs', outline)}${holeElements.join('')}</Polygon>`;
}

export function createRectangle(west, south, east, north) {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

/** One polygon around the caches of three-caches.gpx. */
export const RESERVE_KML = createKml(
  createPlacemark(createPolygon(createRectangle(4.88, 52.36, 4.9, 52.38))),
);

export async function getAllFeatures(services, zoom = 16) {
  return (await services.overlays.getFeatures(WORLD_BOUNDS, zoom)).features;
}

export async function findFileId(services, name) {
  return (await services.files.list()).find((file) => file.name === name).id;
}
