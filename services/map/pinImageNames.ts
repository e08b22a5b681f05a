import type { WaypointSymbol } from '../../style/waypointColours';

// A pin is drawn from a shape, a glyph and a badge, and a cluster from a disc and its digits.
// The names are also file names. Android accepts only lower-case letters, digits and "_" in a resource's name.

export const BADGES = ['solved', 'highlighted', 'didNotFind'] as const;
export type Badge = (typeof BADGES)[number];

export const CLUSTER_CHARACTERS = [...'0123456789k.'];
export const CLUSTER_IMAGE_NAME = 'cluster';
export const HEADING_IMAGE_NAME = 'heading';

function getColourName(colour: string): string {
  return colour.slice(1).toLowerCase();
}

export function getShapeImageName({ colour }: WaypointSymbol): string {
  return `shape_${getColourName(colour)}`;
}

export function getGlyphImageName({ icon, iconColour }: WaypointSymbol): string {
  return `glyph_${icon.replaceAll('-', '_')}_${getColourName(iconColour)}`;
}

export function getBadgeImageName(badge: Badge): string {
  return `badge_${badge.toLowerCase()}`;
}

export function getCharacterImageName(character: string): string {
  return `character_${character === '.' ? 'point' : character}`;
}
