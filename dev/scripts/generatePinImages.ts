// Writes assets/pins/ from style/waypointColours.ts. Run it after a change of a type's colour or icon.
import fs from 'node:fs';
import path from 'node:path';

import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';
import { Resvg } from '@resvg/resvg-js';

import { CLUSTER_IMAGE, PIN_IMAGE } from '../../config/map';
import {
  type Badge,
  BADGES,
  CLUSTER_CHARACTERS,
  CLUSTER_IMAGE_NAME,
  getBadgeImageName,
  getCharacterImageName,
  getGlyphImageName,
  getShapeImageName,
  HEADING_IMAGE_NAME,
} from '../../services/map/pinImageNames';
import { LIGHT_COLOURS, LIGHT_TONES } from '../../style/colours';
import { getWaypointSymbol, type IconName, type WaypointSymbol } from '../../style/waypointColours';
import { PINS, TYPE_IMAGES } from '../../types/waypoint';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/pins');
const ICON_FONT_PATH =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf');
const SCALES = [1, 2, 3];

const { surface: WHITE, primary, text } = LIGHT_COLOURS;
const HEAD = { x: PIN_IMAGE.width / 2, y: PIN_IMAGE.height - PIN_IMAGE.headHeight };
const SHADOW =
  '<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%"><feDropShadow dx="0" dy="1" stdDeviation="1.2" flood-opacity="0.35"/></filter>';

const BADGE_SYMBOLS: Record<Badge, { icon: IconName; colour: string }> = {
  solved: { icon: 'extension', colour: LIGHT_TONES.success.fill },
  highlighted: { icon: 'star', colour: LIGHT_COLOURS.warning },
  didNotFind: { icon: 'close', colour: LIGHT_COLOURS.danger },
};

/** Centre lines in a box of 6 by 10, so that the counts need no font. */
const CHARACTER_PATHS: Record<string, string> = {
  '0': 'M3 0C1.1 0 .4 1.6 .4 5S1.1 10 3 10 5.6 8.4 5.6 5 4.9 0 3 0Z',
  '1': 'M1 1.7 3.7 0V10',
  '2': 'M.5 2.400C.5 -.8 5.4 -.8 5.4 2.5 5.4 4.6 2.8 6.8 .5 10H5.7',
  '3': 'M.6 1.900C1 -.7 5.3 -.7 5.3 2.4 5.3 4 4.1 4.8 2.6 4.8 4.3 4.8 5.5 5.6 5.5 7.4 5.5 10.7 .8 10.8 .4 8',
  '4': 'M4.4 10V0L.2 7.200H6',
  '5': 'M5.2 0H1.200L.7 4.700C2.3 3.2 5.5 3.6 5.5 6.8 5.5 10.7 1 10.8 .5 8.2',
  '6': 'M4.6 0C1.7 .1 .4 2.6 .4 6.4 .4 11.2 5.6 11 5.6 6.9 5.6 3.2 1.2 3 .4 6.2',
  '7': 'M.3 0H5.600L1.9 10',
  '8': 'M3 4.700C-.1 4.7 -.1 0 3 0S6.1 4.7 3 4.700C-.5 4.7 -.5 10 3 10S6.5 4.7 3 4.700Z',
  '9': 'M1.4 10C4.3 9.9 5.6 7.4 5.6 3.6 5.6 -1.2 .4 -1 .4 3.1 .4 6.8 4.8 7 5.6 3.8',
  k: 'M.9 0V10M5.2 3.3 .9 7.500M2.6 6 5.5 10',
  '.': 'M3 9.800V10',
};

interface Drawing {
  width: number;
  height: number;
  content: string;
}

function drawIcon(icon: IconName, colour: string, x: number, y: number, size: number): string {
  const position = `x="${x - size / 2}" y="${y + size / 2}"`;
  return `<text ${position} font-family="Material Icons" font-size="${size}" fill="${colour}">&#${glyphMap[icon]};</text>`;
}

function drawShape({ colour }: WaypointSymbol): Drawing {
  const { x, y } = HEAD;
  const radius = PIN_IMAGE.headRadius;
  const tipY = PIN_IMAGE.height - 2;
  const outline = `M${x} ${tipY}C${x - 5} ${tipY - 6} ${x - radius} ${y + 9} ${x - radius} ${y}
    a${radius} ${radius} 0 0 1 ${2 * radius} 0C${x + radius} ${y + 9} ${x + 5} ${tipY - 6} ${x} ${tipY}Z`;
  const stroke = `stroke="${WHITE}" stroke-width="2" stroke-linejoin="round"`;
  return {
    ...PIN_IMAGE,
    content: `${SHADOW}<path d="${outline}" fill="${colour}" ${stroke} filter="url(#shadow)"/>`,
  };
}

function drawGlyph({ icon, iconColour }: WaypointSymbol): Drawing {
  return { ...PIN_IMAGE, content: drawIcon(icon, iconColour, HEAD.x, HEAD.y, 18) };
}

function drawBadge(badge: Badge): Drawing {
  const { icon, colour } = BADGE_SYMBOLS[badge];
  const [x, y] = [HEAD.x + 13, HEAD.y - 12];
  const disc = `<circle cx="${x}" cy="${y}" r="7.75" fill="${colour}" stroke="${WHITE}" stroke-width="1.5"/>`;
  return { ...PIN_IMAGE, content: disc + drawIcon(icon, WHITE, x, y, 11) };
}

function drawCluster(): Drawing {
  const size = 2 * CLUSTER_IMAGE.radius + 8;
  const geometry = `cx="${size / 2}" cy="${size / 2}" r="${CLUSTER_IMAGE.radius - 1.5}"`;
  const disc = `<circle ${geometry} fill="${WHITE}" stroke="${primary}" stroke-width="3" filter="url(#shadow)"/>`;
  return { width: size, height: size, content: SHADOW + disc };
}

function drawCharacter(character: string): Drawing {
  const stroke = `stroke="${text}" stroke-width="1.9" stroke-linecap="round" stroke-linejoin="round"`;
  const content = `<path d="${CHARACTER_PATHS[character]}" transform="translate(2.15 2.25) scale(.95)" fill="none" ${stroke}/>`;
  return { width: 10, height: 14, content };
}

function drawHeadingCone(): Drawing {
  const gradient = `<radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="48" cy="48" r="48">
    <stop offset="0.15" stop-color="${primary}" stop-opacity="0.7"/><stop offset="1" stop-color="${primary}" stop-opacity="0"/></radialGradient>`;
  return {
    width: 96,
    height: 96,
    content: `${gradient}<path d="M43 48 24 6.400A48 48 0 0 1 72 6.400L53 48Z" fill="url(#fade)"/>`,
  };
}

function listSymbols(): WaypointSymbol[] {
  const flags = [false, true];
  return TYPE_IMAGES.flatMap((typeImage) =>
    PINS.flatMap((pin) =>
      flags.flatMap((found) =>
        flags.map((isActive) => getWaypointSymbol({ typeImage, pin, found, isActive })),
      ),
    ),
  );
}

function writeImage(name: string, { width, height, content }: Drawing): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  for (const scale of SCALES) {
    const font = { fontFiles: [ICON_FONT_PATH], loadSystemFonts: false };
    const image = new Resvg(svg, { font, fitTo: { mode: 'zoom', value: scale } }).render();
    fs.writeFileSync(
      path.join(OUTPUT_DIRECTORY, `${name}${scale === 1 ? '' : `@${scale}x`}.png`),
      image.asPng(),
    );
  }
}

function writeIndex(names: string[]): void {
  const lines = [
    '// Generated by dev/scripts/generatePinImages.ts.',
    "import type { ImageRequireSource } from 'react-native';",
    '',
    'export const PIN_IMAGES: Record<string, ImageRequireSource> = {',
    ...names.map((name) => `  ${name}: require('./${name}.png'),`),
    '};',
  ];
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, 'index.ts'), `${lines.join('\n')}\n`);
}

const symbols = listSymbols();
const drawings = new Map<string, Drawing>([
  ...symbols.map((symbol) => [getShapeImageName(symbol), drawShape(symbol)] as const),
  ...symbols.map((symbol) => [getGlyphImageName(symbol), drawGlyph(symbol)] as const),
  ...BADGES.map((badge) => [getBadgeImageName(badge), drawBadge(badge)] as const),
  ...CLUSTER_CHARACTERS.map(
    (character) => [getCharacterImageName(character), drawCharacter(character)] as const,
  ),
  [CLUSTER_IMAGE_NAME, drawCluster()],
  [HEADING_IMAGE_NAME, drawHeadingCone()],
]);

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
drawings.forEach((drawing, name) => writeImage(name, drawing));
writeIndex([...drawings.keys()].sort());
