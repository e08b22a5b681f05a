import { SOURCE_NAMES } from '../../config/sourceNames';
import type { ApiSchemas } from '../../types/api';
import { SOURCE_IDS } from '../../types/source';

/** Opencaching CZ has no API, so the server does not list it. */
export function createFakeSources(): ApiSchemas['Source'][] {
  return SOURCE_IDS.filter((id) => id !== 'openCaching:cz').map((id) => {
    const [kind, site = null] = id.split(':') as [ApiSchemas['SourceKind'], ApiSchemas['OpenCachingSite']?];
    return {
      id,
      kind,
      site,
      name: SOURCE_NAMES[id],
      available: true,
      capabilities: { liveImport: true, liveLogging: true },
      connectMethod: kind === 'gcAustralia' ? 'password' : 'oauth',
      status: 'notConnected',
      account: null,
      tokenRef: null,
    };
  });
}

/** A lite listing, which has no description, children or logs. */
export function createFakeCache(fields: Partial<ApiSchemas['Cache']> = {}): ApiSchemas['Cache'] {
  return {
    code: 'GC1AAAA',
    name: 'Mill Pond',
    lat: 52.37,
    lon: 4.89,
    correctedLat: null,
    correctedLon: null,
    type: 'traditional',
    rawType: 'Traditional Cache',
    size: 'small',
    status: 'active',
    difficulty: 1.5,
    terrain: 2,
    owner: 'reedwarbler',
    hiddenDate: null,
    timeZone: null,
    url: null,
    attribution: null,
    favouritePoints: null,
    found: null,
    didNotFind: null,
    note: null,
    requiresPassword: null,
    shortDescription: null,
    shortDescriptionIsHtml: false,
    description: null,
    descriptionIsHtml: false,
    hint: null,
    attributes: null,
    children: null,
    logs: null,
    ...fields,
  };
}
