import { type ReactElement, useMemo } from 'react';

import { usePosition } from '../../hooks/location/usePosition';
import type { MapComponents } from '../../platform/map';
import { buildPointFeatures } from '../../services/map/mapFeatures';
import { POSITION_DOT_LAYERS } from '../../services/map/mapLayers';

export function PositionSource({ MapSource }: Pick<MapComponents, 'MapSource'>): ReactElement {
  const position = usePosition();
  const features = useMemo(() => buildPointFeatures(position), [position]);
  return <MapSource id="position" features={features} layers={POSITION_DOT_LAYERS} />;
}
