import type MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { Pin, TypeImage } from '../types/waypoint';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export interface WaypointSymbol {
  icon: IconName;
  colour: string;
  iconColour: string;
}

const NEUTRAL_COLOUR = '#6B7280';
const LIGHT_ICON_COLOUR = '#FFFFFF';
const DARK_ICON_COLOUR = '#4A3300';

export const TYPE_IMAGE_SYMBOLS: Record<TypeImage, { icon: IconName; colour: string }> = {
  traditional: { icon: 'inventory-2', colour: '#1E8E3E' },
  multi: { icon: 'layers', colour: '#E8710A' },
  mystery: { icon: 'question-mark', colour: '#1A47B8' },
  virtual: { icon: 'visibility', colour: '#0F8FA3' },
  event: { icon: 'event', colour: '#C2185B' },
  cito: { icon: 'recycling', colour: '#C2185B' },
  earth: { icon: 'public', colour: '#7B5B3A' },
  letterbox: { icon: 'mail', colour: '#7B3FB5' },
  wherigo: { icon: 'sports-esports', colour: '#3D5A73' },
  webcam: { icon: 'videocam', colour: NEUTRAL_COLOUR },
  lab: { icon: 'science', colour: NEUTRAL_COLOUR },
  other: { icon: 'explore', colour: NEUTRAL_COLOUR },
  parking: { icon: 'local-parking', colour: NEUTRAL_COLOUR },
  trailhead: { icon: 'hiking', colour: NEUTRAL_COLOUR },
  stage: { icon: 'flag', colour: NEUTRAL_COLOUR },
  question: { icon: 'quiz', colour: NEUTRAL_COLOUR },
  final: { icon: 'sports-score', colour: NEUTRAL_COLOUR },
  reference: { icon: 'adjust', colour: NEUTRAL_COLOUR },
  userPoint: { icon: 'place', colour: NEUTRAL_COLOUR },
};

export const PIN_COLOURS: Record<Exclude<Pin, 'default'>, string> = {
  red: '#FF3B30',
  green: '#34C759',
  blue: '#007AFF',
  yellow: '#FFCC00',
};

export const FOUND_SYMBOL: WaypointSymbol = {
  icon: 'sentiment-satisfied-alt',
  colour: '#FFB300',
  iconColour: DARK_ICON_COLOUR,
};
export const INACTIVE_COLOUR = '#9A9AA0';

export interface SymbolInputs {
  typeImage: TypeImage;
  pin: Pin;
  found: boolean;
  isActive: boolean;
}

/** The colour is the user's pin, else amber when found, else grey when not active, else the type's. */
export function getWaypointSymbol({ typeImage, pin, found, isActive }: SymbolInputs): WaypointSymbol {
  const typeSymbol = TYPE_IMAGE_SYMBOLS[typeImage];
  const icon = found ? FOUND_SYMBOL.icon : typeSymbol.icon;
  if (pin !== 'default')
    return {
      icon,
      colour: PIN_COLOURS[pin],
      iconColour: pin === 'yellow' ? DARK_ICON_COLOUR : LIGHT_ICON_COLOUR,
    };
  if (found) return FOUND_SYMBOL;
  return { icon, colour: isActive ? typeSymbol.colour : INACTIVE_COLOUR, iconColour: LIGHT_ICON_COLOUR };
}

export const CIRCLE_COLOUR_PRESETS = [
  { name: 'blue', colour: '#007AFF' },
  { name: 'red', colour: '#FF0000' },
  { name: 'orange', colour: '#FF9500' },
  { name: 'green', colour: '#1E8E3E' },
  { name: 'purple', colour: '#8E3BB8' },
  { name: 'grey', colour: '#6B7280' },
] as const;
