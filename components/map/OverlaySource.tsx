import type { ReactElement } from 'react';

import { useOverlayFeatures } from '../../hooks/map/useOverlayFeatures';
import type { MapComponents } from '../../platform/map';
import { OVERLAY_LAYERS } from '../../services/map/mapLayers';

export function OverlaySource({ MapSource }: Pick<MapComponents, 'MapSource'>): ReactElement {
  return <MapSource id="overlays" features={useOverlayFeatures()} layers={OVERLAY_LAYERS} />;
}
