import { t } from '../../locales/i18n';
import type { Settings, TileServer } from '../../types/settings';

const MAPBOX_STYLES = [
  { id: 'outdoors', path: 'outdoors-v12', isDark: false },
  { id: 'streets', path: 'streets-v12', isDark: false },
  { id: 'satellite', path: 'satellite-streets-v12', isDark: true },
  { id: 'dark', path: 'dark-v11', isDark: true },
] as const;

/** Most tile servers end here. The map enlarges these tiles at higher zoom levels. */
const TILE_SERVER_MAX_ZOOM = 18;

/** A map provider. Blank has neither styleUrl nor tileServer. */
export interface MapStyle {
  id: string;
  name: string;
  description: string;
  /** Set for Mapbox's styles, which alone can be downloaded as offline packs. */
  styleUrl: string | null;
  tileServer: TileServer | null;
  /** null when the style follows the theme. */
  isDark: boolean | null;
}

export function getBlankStyle(): MapStyle {
  return {
    id: 'blank',
    name: t('map.styles.blank.name'),
    description: t('map.styles.blank.description'),
    styleUrl: null,
    tileServer: null,
    isDark: null,
  };
}

function getMapboxStyle({ id, path, isDark }: (typeof MAPBOX_STYLES)[number]): MapStyle {
  return {
    id,
    name: t(`map.styles.${id}.name`),
    description: t(`map.styles.${id}.description`),
    styleUrl: `mapbox://styles/mapbox/${path}`,
    tileServer: null,
    isDark,
  };
}

function getTileServerStyle(tileServer: TileServer): MapStyle {
  const { id, name } = tileServer;
  return { id, name, description: t('map.styles.tileServer'), styleUrl: null, tileServer, isDark: false };
}

/** In display order. */
export function listMapStyles(tileServers: TileServer[]): MapStyle[] {
  return [...MAPBOX_STYLES.map(getMapboxStyle), ...tileServers.map(getTileServerStyle), getBlankStyle()];
}

/** Returns the default style when mapProvider names a tile server that no longer exists. */
export function getSelectedMapStyle({
  mapProvider,
  tileServers,
}: Pick<Settings, 'mapProvider' | 'tileServers'>): MapStyle {
  return listMapStyles(tileServers).find(({ id }) => id === mapProvider) ?? getMapboxStyle(MAPBOX_STYLES[0]);
}

/**
 * Returns a style document that loads with no network, with the tiles of tileServer when it is given.
 * The attribution is left out: a map renders that field as HTML, so the screen shows it as text.
 */
export function buildStyleJson(tileServer: TileServer | null, backgroundColour: string): string {
  const background = {
    id: 'background',
    type: 'background',
    paint: { 'background-color': backgroundColour },
  };
  if (!tileServer) return JSON.stringify({ version: 8, sources: {}, layers: [background] });
  return JSON.stringify({
    version: 8,
    sources: {
      tiles: {
        type: 'raster',
        tiles: [tileServer.urlTemplate],
        tileSize: 256,
        maxzoom: TILE_SERVER_MAX_ZOOM,
      },
    },
    layers: [background, { id: 'tiles', type: 'raster', source: 'tiles' }],
  });
}
