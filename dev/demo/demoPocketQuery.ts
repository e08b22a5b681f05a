import type { CacheAttribute } from '../../types/waypoint';
import { getDestination } from '../../utils/geodesy';
import { DEMO_CACHE_DETAILS, DEMO_CACHE_ROWS, DEMO_CHILD_ROWS, type DemoCacheRow } from './demoCaches';
import { type CacheFields, formatCache, formatChild, formatGpx, type LogFields } from './pocketQueryXml';

const CENTRE = { lat: 52.37, lon: 4.89 };
const DAY_MS = 86_400_000;
const ACCOUNT_NAMES = [
  'PolderFox',
  'Team Tulip',
  'muddyboots',
  'CanalCrew',
  'NightHeron',
  'dyke_walker',
  'Two Bikes',
];
const FOUND_TEXTS = [
  'A quick find on the way home. The logbook is dry. Thanks!',
  'We walked past it twice before the hint made sense. A favourite point from us.',
  'Lovely spot that we would never have seen otherwise. TFTC.',
  'Had to wait for a dog walker to move on, then it was in hand within a minute.',
  'Took nothing, left a trackable, signed the log.',
];
const ATTRIBUTES: CacheAttribute[] = [
  { id: '1', name: 'Dogs', isOn: true },
  { id: '6', name: 'Recommended for kids', isOn: true },
  { id: '7', name: 'Takes less than an hour', isOn: true },
  { id: '8', name: 'Scenic view', isOn: true },
  { id: '13', name: 'Available at all times', isOn: true },
  { id: '14', name: 'Recommended at night', isOn: false },
  { id: '25', name: 'Parking available', isOn: true },
  { id: '32', name: 'Bicycles', isOn: true },
  { id: '40', name: 'Stealth required', isOn: true },
];

function getCyclic(values: string[], index: number): string {
  return values[index % values.length] ?? '';
}

function formatDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString().slice(0, 10);
}

function createLogs(cacheIndex: number, isMissing: boolean): LogFields[] {
  return Array.from({ length: 6 }, (_, logIndex) => {
    const seed = cacheIndex * 3 + logIndex;
    const isNotFound = isMissing ? logIndex < 3 : seed % 11 === 3;
    return {
      id: 1000 + cacheIndex * 10 + logIndex,
      date: formatDaysAgo(2 + (cacheIndex % 9) + logIndex * 12),
      type: isNotFound ? "Didn't find it" : 'Found it',
      finder: getCyclic(ACCOUNT_NAMES, seed + 1),
      text: isNotFound
        ? 'Searched for twenty minutes with no luck. We will be back.'
        : getCyclic(FOUND_TEXTS, seed),
    };
  });
}

function createCache(row: DemoCacheRow, index: number): CacheFields {
  const [name, type, container, difficulty, terrain, bearing, distanceM, hint] = row;
  const details = DEMO_CACHE_DETAILS[name];
  return {
    ...getDestination(CENTRE, bearing, distanceM),
    code: `GCDEM${String(index + 1).padStart(2, '0')}`,
    name,
    owner: getCyclic(ACCOUNT_NAMES, index),
    type,
    container,
    difficulty,
    terrain,
    hiddenDate: formatDaysAgo(200 + ((index * 397) % 4000)),
    favouritePoints: (48 + index * 37) % 120,
    attributes: ATTRIBUTES.filter((_, attributeIndex) => (attributeIndex + index) % 3 !== 2),
    description: `<p><b>${name}</b> is an invented cache, for trying out Findline.</p><p>Please put everything back as you found it, and look out for passers-by.</p>`,
    hint,
    logs: createLogs(index, details?.status !== undefined),
    ...details,
  };
}

function formatChildren(cache: CacheFields): string[] {
  return (DEMO_CHILD_ROWS[cache.name ?? ''] ?? []).map(([prefix, name, type, bearing, distanceM]) =>
    formatChild({
      ...getDestination(cache, bearing, distanceM),
      code: prefix + cache.code.slice(2),
      name,
      type,
    }),
  );
}

/** Returns a GPX file of invented caches around the preview's simulated position. */
export function createDemoPocketQuery(): string {
  const caches = DEMO_CACHE_ROWS.map(createCache);
  return formatGpx([...caches.map(formatCache), ...caches.flatMap(formatChildren)], new Date().toISOString());
}
