import { t } from '../../locales/i18n';
import type { CacheAttribute } from '../../types/waypoint';
import type { IconName } from '../ui/Icon';

/** By Groundspeak id. */
const ATTRIBUTE_ICONS: Record<string, IconName> = {
  1: 'pets',
  2: 'payments',
  4: 'sailing',
  6: 'child-care',
  7: 'schedule',
  8: 'landscape',
  9: 'hiking',
  12: 'pool',
  13: 'all-inclusive',
  14: 'nightlight',
  15: 'ac-unit',
  19: 'bug-report',
  23: 'warning-amber',
  24: 'accessible',
  25: 'local-parking',
  26: 'directions-bus',
  27: 'water-drop',
  28: 'wc',
  32: 'directions-bike',
  39: 'grass',
  40: 'visibility-off',
  41: 'child-friendly',
  42: 'build',
  44: 'flashlight-on',
  47: 'extension',
  51: 'handyman',
  52: 'nightlight',
  53: 'directions-car',
  55: 'directions-walk',
  56: 'directions-walk',
  57: 'hiking',
  59: 'restaurant',
  64: 'park',
  66: 'groups',
};

export function describeAttribute({ id, name, isOn }: CacheAttribute): { title: string; icon: IconName } {
  // The filter's names are shorter than the listings', and are translated.
  const title = t(`filter.attributeNames.${id}`, { defaultValue: name || id });
  if (!isOn) return { title: t('detail.description.negatedAttribute', { name: title }), icon: 'block' };
  return { title, icon: ATTRIBUTE_ICONS[id] ?? 'check' };
}
