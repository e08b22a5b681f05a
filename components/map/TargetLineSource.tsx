import { type ReactElement, useMemo } from 'react';

import { usePosition } from '../../hooks/location/usePosition';
import { useTarget } from '../../hooks/map/useTarget';
import type { MapComponents } from '../../platform/map';
import { buildTargetLineFeatures } from '../../services/map/mapFeatures';
import { TARGET_LINE_LAYERS } from '../../services/map/mapLayers';
import { getDisplayCoordinates } from '../../services/waypoints/derivedColumns';

export function TargetLineSource({ MapSource }: Pick<MapComponents, 'MapSource'>): ReactElement {
  const position = usePosition();
  const { target } = useTarget();
  const features = useMemo(
    () => buildTargetLineFeatures(position, target && getDisplayCoordinates(target)),
    [position, target],
  );
  return <MapSource id="targetLine" features={features} layers={TARGET_LINE_LAYERS} />;
}
