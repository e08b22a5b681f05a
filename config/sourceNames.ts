import type { SourceId } from '../types/source';

/** Proper names, which are the same in every language. */
export const SOURCE_NAMES: Record<SourceId, string> = {
  gcLive: 'Geocaching.com',
  gcAustralia: 'Geocaching Australia',
  'openCaching:de': 'Opencaching DE',
  'openCaching:pl': 'Opencaching PL',
  'openCaching:nl': 'Opencaching NL',
  'openCaching:ro': 'Opencaching RO',
  'openCaching:uk': 'Opencaching UK',
  'openCaching:us': 'Opencaching US',
  'openCaching:cz': 'Opencaching CZ',
};
