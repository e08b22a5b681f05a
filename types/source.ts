/** A source's kind, followed by the site's siteUrlKey for Opencaching. */
export const SOURCE_IDS = [
  'gcLive',
  'gcAustralia',
  'openCaching:de',
  'openCaching:pl',
  'openCaching:nl',
  'openCaching:ro',
  'openCaching:uk',
  'openCaching:us',
  'openCaching:cz',
] as const;
export type SourceId = (typeof SOURCE_IDS)[number];

export const SOURCE_KINDS = ['gcLive', 'gcAustralia', 'openCaching'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

export const SOURCE_STATUSES = ['notConnected', 'connected', 'error'] as const;
export type SourceStatus = (typeof SOURCE_STATUSES)[number];
