import { type ReactElement, type ReactNode, useMemo } from 'react';

import type { LoadedMarkers } from '../../hooks/map/useMapMarkers';
import { useSettings } from '../../hooks/useSettings';
import type { MapComponents } from '../../platform/map';
import { buildCircleFeatures, buildClusterFeatures, buildPinFeatures } from '../../services/map/mapFeatures';
import { CLUSTER_LAYERS, getCircleLayers, PIN_LAYERS } from '../../services/map/mapLayers';

interface WaypointSourcesProps
  extends Pick<MapComponents, 'MapSource'>, Pick<LoadedMarkers, 'markers' | 'emphasisedIds' | 'zoom'> {
  /** Sources to draw above the circles and below the pins. */
  children: ReactNode;
}

export function WaypointSources({
  MapSource,
  markers,
  emphasisedIds,
  zoom,
  children,
}: WaypointSourcesProps): ReactElement {
  const { circleMode, circleRadiusM, circleColour } = useSettings();
  const circleLayers = useMemo(() => getCircleLayers(circleColour), [circleColour]);
  const circles = useMemo(
    () => buildCircleFeatures(markers.pins, { circleMode, circleRadiusM }, zoom),
    [markers.pins, circleMode, circleRadiusM, zoom],
  );
  const clusters = useMemo(() => buildClusterFeatures(markers.clusters), [markers.clusters]);
  const pins = useMemo(() => buildPinFeatures(markers.pins, emphasisedIds), [markers.pins, emphasisedIds]);
  return (
    <>
      <MapSource id="circles" features={circles} layers={circleLayers} />
      {children}
      <MapSource id="clusters" features={clusters} layers={CLUSTER_LAYERS} />
      <MapSource id="pins" features={pins} layers={PIN_LAYERS} />
    </>
  );
}
