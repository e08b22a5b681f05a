import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { useHeading } from '../../hooks/location/useHeading';
import { usePosition } from '../../hooks/location/usePosition';
import type { MapComponents } from '../../platform/map';
import { buildPositionAreaFeatures } from '../../services/map/mapFeatures';
import { POSITION_AREA_LAYERS } from '../../services/map/mapLayers';

/** The compass jitters by a few degrees, and each new value redraws the map. */
const HEADING_STEP_DEGREES = 5;

export function PositionAreaSource({ MapSource }: Pick<MapComponents, 'MapSource'>): ReactElement {
  const position = usePosition();
  const { degrees } = useHeading(useIsFocused());
  const heading = degrees === null ? null : Math.round(degrees / HEADING_STEP_DEGREES) * HEADING_STEP_DEGREES;
  const features = useMemo(() => buildPositionAreaFeatures(position, heading), [position, heading]);
  return <MapSource id="positionArea" features={features} layers={POSITION_AREA_LAYERS} />;
}
