export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'accent' | 'neutral';

export interface ToneColours {
  fill: string;
  /** Has a contrast of at least 4.5 on `background` and on the surfaces. */
  text: string;
  background: string;
}

export const LIGHT_COLOURS = {
  primary: '#007AFF',
  /** The fill behind white text. `primary` gives it a contrast of only 4. */
  action: '#006FE6',
  onAction: '#FFFFFF',
  link: '#0062CC',
  success: '#34C759',
  warning: '#FF9500',
  danger: '#FF3B30',
  successText: '#1B7130',
  warningText: '#8F5400',
  dangerText: '#C02525',
  targetLine: '#FF6B35',
  text: '#222222',
  textMuted: '#666666',
  /** Chevrons and other decoration, never text. */
  iconMuted: '#B4B4BA',
  surface: '#FFFFFF',
  surfaceSubtle: '#F2F2F7',
  /** Behind grouped cards. */
  background: '#F2F2F7',
  /** A segmented control's track, and its selected segment. */
  track: '#E9E9EE',
  thumb: '#FFFFFF',
  border: '#E5E5EA',
  tint: '#E8F4FF',
  inverseSurface: '#2C2C2E',
  inverseText: '#F2F2F7',
  inverseLink: '#8CC4FF',
  backdrop: 'rgba(0, 0, 0, 0.4)',
};

export type Colours = typeof LIGHT_COLOURS;

export const DARK_COLOURS: Colours = {
  ...LIGHT_COLOURS,
  primary: '#0A84FF',
  link: '#64B0FF',
  successText: '#5FD77D',
  warningText: '#FFB84D',
  dangerText: '#FF8A80',
  text: '#F2F2F7',
  textMuted: '#A1A1A8',
  iconMuted: '#6C6C72',
  surface: '#1C1C1E',
  surfaceSubtle: '#2C2C2E',
  background: '#0E0E10',
  track: '#2C2C2E',
  thumb: '#4A4A4E',
  border: '#38383A',
  tint: '#12304F',
  inverseSurface: '#3A3A3C',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const LIGHT_TONES: Record<Tone, ToneColours> = {
  primary: { fill: LIGHT_COLOURS.primary, text: LIGHT_COLOURS.link, background: '#E0EFFF' },
  success: { fill: '#1E8E3E', text: LIGHT_COLOURS.successText, background: '#E2F3E6' },
  warning: { fill: '#DB7B00', text: LIGHT_COLOURS.warningText, background: '#FFF1DE' },
  danger: { fill: LIGHT_COLOURS.danger, text: LIGHT_COLOURS.dangerText, background: '#FFE7E5' },
  accent: { fill: '#8E3BB8', text: '#7B2FA3', background: '#F2E6F8' },
  neutral: { fill: '#6B7280', text: '#5C5C61', background: '#ECECF0' },
};

export const DARK_TONES: Record<Tone, ToneColours> = {
  primary: { fill: '#3D9EFF', text: DARK_COLOURS.link, background: DARK_COLOURS.tint },
  success: { fill: DARK_COLOURS.success, text: DARK_COLOURS.successText, background: '#17351F' },
  warning: { fill: DARK_COLOURS.warning, text: DARK_COLOURS.warningText, background: '#3D2B10' },
  danger: { fill: '#FF6259', text: DARK_COLOURS.dangerText, background: '#451C1A' },
  accent: { fill: '#C58AF0', text: '#D5A6F7', background: '#352145' },
  neutral: { fill: DARK_COLOURS.textMuted, text: '#B8B8BF', background: '#333336' },
};
