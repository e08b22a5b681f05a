import { strToU8 } from 'fflate';

import type { Database } from '../../database/connection';
import { importFiles } from '../../database/schema/files';
import { cacheVariables, listVariables, waypointFormulas } from '../../database/schema/formulas';
import { importedCaches } from '../../database/schema/importHistory';
import { jobRecords, jobs } from '../../database/schema/jobs';
import { listingLogs, waypointDetails } from '../../database/schema/listings';
import { listMemberships, userLists } from '../../database/schema/lists';
import { logs, logTemplates, unsavedLogForms } from '../../database/schema/logs';
import { overlays, overlayShapes, overlayStyles } from '../../database/schema/overlays';
import { savedFilters } from '../../database/schema/savedFilters';
import { sources } from '../../database/schema/sources';
import { target } from '../../database/schema/target';
import { waypoints } from '../../database/schema/waypoints';
import { writeFile } from '../../services/export/outputFiles';
import type { Services } from '../../services/startServices';
import { computeDerivedColumns } from '../../services/waypoints/derivedColumns';
import { EMPTY_FILTER } from '../../types/filter';

export const FIXTURE_KML =
  '<kml><Placemark><Point><coordinates>4.89,52.37</coordinates></Point></Placemark></kml>';

const DATE = new Date('2026-05-02T09:00:00Z');
const OVERLAY_PATH = 'imports/park';

async function insertWaypointRows(database: Database): Promise<void> {
  const shared = {
    sourceId: 'gcLive',
    customName: null,
    owner: null,
    lat: 52.37,
    lon: 4.89,
    updatedAt: DATE,
  } as const;
  const rows = [
    {
      ...shared,
      id: 'cache',
      kind: 'cache',
      code: 'GC1AAAA',
      name: 'Mill Pond',
      type: 'mystery',
      typeImage: 'mystery',
      size: 'small',
      pin: 'red',
      found: true,
      correctedLat: 52.38,
      correctedLon: 4.9,
      isCorrectedByUser: true,
    },
    {
      ...shared,
      id: 'final',
      kind: 'child',
      code: 'GC1AAAA-U1',
      name: 'Final',
      type: 'userPoint',
      typeImage: 'final',
      parentId: 'cache',
      isUserCreated: true,
      correctedLat: null,
      correctedLon: null,
    },
  ] as const;
  await database.insert(waypoints).values(rows.map((row) => ({ ...row, ...computeDerivedColumns(row) })));
  await database
    .insert(waypointDetails)
    .values([
      { waypointId: 'cache', description: 'Count the windows.', hint: 'Low', note: 'Twelve windows' },
      { waypointId: 'final' },
    ]);
  await database.insert(listingLogs).values({
    waypointId: 'cache',
    type: 'note',
    rawType: 'Publish Listing',
    date: '2026-04-01',
    author: 'Reviewer',
    text: 'Published',
  });
  await database.insert(waypointFormulas).values({
    waypointId: 'final',
    formula: 'N 52° 22.A00 E 004° 53.B00',
    evaluatedValues: '{"B":"4","A":"2"}',
  });
  await database.insert(cacheVariables).values({ waypointId: 'cache', name: 'A', value: '2' });
  await database.insert(target).values({ id: 1, waypointId: 'final' });
}

async function insertListRows(database: Database): Promise<void> {
  await database.insert(userLists).values({ id: 'trip', name: 'Weekend trip', order: 10 });
  await database.insert(listMemberships).values({ listId: 'trip', waypointId: 'cache' });
  await database.insert(listVariables).values({ listId: 'trip', name: 'B', value: '4' });
  await database
    .insert(savedFilters)
    .values({ id: 'solved', name: 'Solved', filter: { ...EMPTY_FILTER, solved: true } });
}

async function insertLogRows(database: Database): Promise<void> {
  const fields = { utcOffsetMinutes: 120, favourite: false, password: '' };
  await database.insert(logs).values({
    ...fields,
    id: 'log',
    waypointId: 'cache',
    type: 'found',
    date: DATE,
    text: 'Thanks',
    status: 'local',
  });
  await database.insert(unsavedLogForms).values({
    key: 'cache',
    waypointId: 'cache',
    formValues: { ...fields, type: 'note', timestamp: DATE.getTime(), text: 'Unfinished' },
  });
  await database.insert(logTemplates).values({ id: 'rain', name: 'Rain', text: 'Found in the rain.' });
  await database.insert(sources).values({
    id: 'gcLive',
    kind: 'gcLive',
    order: 0,
    status: 'notConnected',
    isAvailable: true,
    supportsLiveImport: true,
    supportsLiveLogging: true,
    connectMethod: 'oauth',
  });
}

async function insertImportRows(database: Database): Promise<void> {
  await database
    .insert(jobs)
    .values({ id: 'job', kind: 'import', title: 'caches.gpx', state: 'done', added: 1, createdAt: DATE });
  await database
    .insert(jobRecords)
    .values({ jobId: 'job', kind: 'new', waypointId: 'cache', label: 'GC1AAAA' });
  await database.insert(importedCaches).values({ waypointId: 'cache', fileName: 'caches.gpx', jobId: 'job' });
  await database.insert(importFiles).values({
    id: 'park',
    name: 'park.kml',
    kind: 'kml',
    path: OVERLAY_PATH,
    bytes: FIXTURE_KML.length,
    enabled: true,
    importedAt: DATE,
  });
  const bounds = { south: 52.37, north: 52.37, west: 4.89, east: 4.89 };
  await database.insert(overlays).values({ id: 'overlay', fileId: 'park', pointCount: 1, bounds });
  await database.insert(overlayShapes).values({
    ...bounds,
    overlayId: 'overlay',
    type: 'Point',
    minDetail: 0,
    maxDetail: 0,
    styleIndex: 0,
    geometry: { type: 'Point', coordinates: [4.89, 52.37] },
  });
  await database.insert(overlayStyles).values({
    overlayId: 'overlay',
    styleIndex: 0,
    style: { strokeColor: 'rgba(0,0,0,1)', strokeWidth: 2, fillColor: 'rgba(0,0,0,0.2)' },
  });
}

/** Gives an empty install a row in every table. A test fails when a new table has none. */
export async function insertFormatFixtureRows({ context, settings }: Services): Promise<void> {
  await context.runTransaction(async (transaction) => {
    await insertWaypointRows(transaction);
    await insertListRows(transaction);
    await insertLogRows(transaction);
    await insertImportRows(transaction);
  });
  await writeFile(context.platform.files, OVERLAY_PATH, (writer) => writer.write(strToU8(FIXTURE_KML)));
  await settings.update({ circleColour: '#FF0000' });
}
