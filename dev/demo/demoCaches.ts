import type { CacheFields } from './pocketQueryXml';

/** Name, type, container, difficulty, terrain, bearing from the centre, distance in metres, hint. */
export type DemoCacheRow = [string, string, string, number, number, number, number, string];

const TRADITIONAL = 'Traditional Cache';
const MYSTERY = 'Unknown Cache';
const MULTI = 'Multi-cache';

// prettier-ignore
export const DEMO_CACHE_ROWS: DemoCacheRow[] = [
  ['Mill Pond', TRADITIONAL, 'Small', 1.5, 2, 40, 240, 'Low, behind the third willow [from the sluice]'],
  ['Three Bridges', MULTI, 'Regular', 2.5, 1.5, 320, 330, '[Final] Under the flat stone'],
  ['The Clockmaker’s Cipher', MYSTERY, 'Micro', 4, 1.5, 130, 380, '[Puzzle] Read the hands as flags. [Cache] Magnetic'],
  ['Heron’s Lookout', TRADITIONAL, 'Micro', 2, 1.5, 215, 300, 'At knee height'],
  ['Fossils in the Quay Wall', 'Earthcache', 'Other', 2, 1, 175, 560, ''],
  ['Old Tram Depot', TRADITIONAL, 'Regular', 1.5, 1.5, 5, 520, 'Where the rails end'],
  ['Rope Walk', TRADITIONAL, 'Micro', 3, 1, 265, 410, 'One bolt is not like the others'],
  ['The Lamplighter', 'Virtual Cache', 'Virtual', 1, 1, 85, 430, ''],
  ['Postcards from the Lock', 'Letterbox Hybrid', 'Small', 2, 2, 345, 690, 'Bring your own ink'],
  ['Café Mühle', TRADITIONAL, 'Small', 1, 1, 200, 660, 'Sit down and reach left'],
  ['Sudoku by the Sluice', MYSTERY, 'Small', 3, 2, 30, 680, 'Foot of the ash tree'],
  ['Coffee and Coordinates', 'Event Cache', 'Other', 1, 1, 150, 690, ''],
  ['The Smuggler’s Run', 'Wherigo Cache', 'Regular', 3, 2.5, 300, 880, 'The cartridge tells you'],
  ['Dyke Walk 1: The Gate', TRADITIONAL, 'Small', 1.5, 1.5, 55, 950, 'Gatepost'],
  ['Dyke Walk 2: The Stile', TRADITIONAL, 'Micro', 1.5, 2, 58, 1170, 'Under the lower step'],
  ['Dyke Walk 3: The Pump', TRADITIONAL, 'Micro', 2, 1.5, 62, 1390, 'Magnetic'],
  ['Dyke Walk 4: The Bend', TRADITIONAL, 'Small', 2, 2, 64, 1610, 'Among the roots'],
  ['Dyke Walk 5: The Beacon', TRADITIONAL, 'Regular', 1.5, 2.5, 68, 1840, 'North side'],
  ['Dyke Walk: Bonus', MYSTERY, 'Large', 2.5, 2, 72, 2060, 'Add the numbers in the lids'],
  ['Smile for the Harbour Camera', 'Webcam Cache', 'Virtual', 1.5, 1, 10, 1150, ''],
  ['Tidy the Towpath', 'Cache In Trash Out Event', 'Other', 1, 1.5, 240, 1050, ''],
  ['Guild Houses: The Brewers', 'Lab Cache', 'Virtual', 1, 1, 110, 900, ''],
  ['Orchard Corner', TRADITIONAL, 'Small', 1.5, 1.5, 190, 1100, 'Hollow trunk'],
  ['High in the Poplars', TRADITIONAL, 'Small', 2, 5, 280, 1400, 'Bring a rope'],
  ['Gable Stones', MULTI, 'Micro', 3, 1, 140, 1250, 'Behind the drainpipe'],
  ['Needle in a Boatyard', TRADITIONAL, 'Nano', 4.5, 1.5, 335, 1300, 'Painted to match'],
  ['Signal Box', TRADITIONAL, 'Regular', 2, 2, 95, 1500, 'Back of the fence'],
  ['A Question of Tides', MYSTERY, 'Micro', 3.5, 1.5, 355, 1700, 'Eye level'],
  ['Peat and Clay', 'Earthcache', 'Other', 2.5, 2, 225, 1750, ''],
  ['The Ferry Steps', TRADITIONAL, 'Micro', 1.5, 1, 20, 1900, 'Handrail'],
  ['Bat Tower by Night', MULTI, 'Regular', 3.5, 3, 255, 1950, 'Follow the reflectors'],
  ['Allotment Lane', TRADITIONAL, 'Small', 1, 1.5, 165, 1650, 'In the ivy'],
  ['Morse on the Moor', MYSTERY, 'Small', 2, 2.5, 205, 2150, 'Long stones, short stones'],
  ['Trackable Hotel', TRADITIONAL, 'Large', 1, 1, 120, 2050, 'The code is the house number'],
  ['Reed Island', TRADITIONAL, 'Regular', 2, 4.5, 310, 2100, 'You will need a boat'],
  ['The Last Windmill', TRADITIONAL, 'Small', 1.5, 1.5, 290, 2350, 'Behind the millstone'],
  ['Bookbinder’s Box', 'Letterbox Hybrid', 'Regular', 2.5, 1.5, 150, 2300, 'Bottom shelf'],
  ['Lost Milestone', TRADITIONAL, 'Micro', 2.5, 2, 180, 2400, 'Seven paces east'],
  ['Kingfisher Bank', TRADITIONAL, 'Small', 2, 3, 40, 2380, 'Stay on the dry side'],
  ['Prime Suspects', MYSTERY, 'Regular', 5, 2, 100, 2420, 'Only the primes matter'],
];

/** What distinguishes a cache from the common listing, by name. */
export const DEMO_CACHE_DETAILS: Record<string, Partial<CacheFields>> = {
  'Mill Pond': {
    description:
      '<p>The mill burnt down in 1874, but its <b>pond and sluice</b> are still here.</p>' +
      '<p>Take the gravel path along the water. The box has room for small swaps.</p>' +
      '<ul><li>Bring a pen.</li><li>The bank is slippery after rain.</li></ul>',
  },
  'Three Bridges': {
    description:
      '<p>A short walk over three bridges. Leave the car at N 52° 22.300 E 004° 53.150.</p>' +
      '<ol><li>At N 52° 22.390 E 004° 53.280, count the lanterns: <b>A</b>.</li>' +
      '<li>At N 52° 22.450 E 004° 53.190, take the last digit of the year: <b>B</b>.</li>' +
      '<li>At N 52° 22.480 E 004° 53.050, count the arches: <b>C</b>.</li></ol>' +
      '<p>The cache is at N 52° 22.(A+1)(B)(C*2) E 004° 53.(C-2)(A)(B-1)</p>',
  },
  'The Clockmaker’s Cipher': {
    description:
      '<p><i>The cache is not at the posted coordinates.</i></p>' +
      '<p>The clockmaker left six clocks behind, and none of them tells the time.</p>',
    corrected: { lat: 52.36705, lon: 4.89155 },
    note: 'The hands are semaphore. The checker accepted it.',
  },
  'Sudoku by the Sluice': { note: 'The middle square must be 7.' },
  'A Question of Tides': { corrected: { lat: 52.38312, lon: 4.89243 } },
  'Heron’s Lookout': { isFound: true },
  'Café Mühle': { isFound: true },
  'Dyke Walk 1: The Gate': { isFound: true },
  'Dyke Walk 2: The Stile': { isFound: true },
  'Orchard Corner': { isFound: true },
  'Peat and Clay': { isFound: true },
  'Rope Walk': { status: 'disabled' },
  'Signal Box': { status: 'disabled' },
  'Lost Milestone': { status: 'archived' },
};

/** By the parent's name: code prefix, name, type, bearing from the parent, distance in metres. */
export const DEMO_CHILD_ROWS: Record<string, [string, string, string, number, number][]> = {
  'Mill Pond': [['PK', 'Car park by the sluice', 'Parking Area', 100, 120]],
  'Three Bridges': [
    ['PK', 'Canal car park', 'Parking Area', 230, 100],
    ['S1', 'Lantern bridge', 'Virtual Stage', 35, 120],
    ['S2', 'Iron bridge', 'Physical Stage', 350, 215],
  ],
  'The Clockmaker’s Cipher': [['RP', 'The clock shop', 'Reference Point', 20, 90]],
  'Dyke Walk 1: The Gate': [['TH', 'Start of the dyke', 'Trailhead', 220, 110]],
  'Bat Tower by Night': [['S1', 'First reflector', 'Physical Stage', 10, 150]],
};
