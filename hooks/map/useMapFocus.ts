import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TARGET_FIT_DISTANCE_M, STREET_ZOOM } from '../../config/map';
import { useFilterStore } from '../../contexts/filterStore';
import { selectWaypoint, setFollowing, useMapStore } from '../../contexts/mapStore';
import { showError, showMessage } from '../../contexts/snackbarStore';
import { getBoundsOfPair } from '../../services/map/mercator';
import { getDisplayCoordinates } from '../../services/waypoints/derivedColumns';
import type { BoundingBox } from '../../types/geo';
import type { MapFocus } from '../../types/navigation';
import { getDistanceM } from '../../utils/geodesy';
import { useServiceQuery } from '../useServiceQuery';
import { useServices } from '../useServices';
import type { CameraControls } from './useMapCamera';
import { useTarget } from './useTarget';

/**
 * Moves the camera to a finished import, to a new target and to routeFocus, each once, when the map is on top.
 * Returns the function that shows any other focus.
 */
export function useMapFocus(
  camera: CameraControls,
  routeFocus: MapFocus | undefined,
): (focus: MapFocus) => void {
  const { t } = useTranslation();
  const services = useServices();
  const hasViewport = useMapStore((state) => state.viewport !== null);
  const isReady = useIsFocused() && hasViewport;
  const { target, isLoading: isTargetLoading } = useTarget();
  const { data: latestImport } = useServiceQuery({
    key: ['latestImport'],
    topics: ['jobs'],
    load: () => services.map.getLatestImport(),
  });
  // undefined until the first value has been read. That value is from an earlier run, and moves nothing.
  const shownImportIdRef = useRef<string | null>(undefined);
  const shownTargetIdRef = useRef<string | null>(undefined);
  const shownFocusRef = useRef<MapFocus>(undefined);

  function showBounds(bounds: BoundingBox | null): void {
    if (!bounds) return showMessage(t('map.nothingToShow'));
    setFollowing(false);
    selectWaypoint(null);
    camera.fitBounds(bounds);
  }

  async function showWaypoint(waypointId: string): Promise<void> {
    const [waypoint] = await services.map.listWaypoints([waypointId]);
    if (!waypoint) return;
    selectWaypoint(waypointId);
    const coordinates = getDisplayCoordinates(waypoint);
    if (!coordinates) return;
    setFollowing(false);
    camera.centerOn(coordinates, STREET_ZOOM);
  }

  function showFocus(focus: MapFocus): void {
    if ('bounds' in focus) showBounds(focus.bounds);
    else if ('waypointId' in focus) showWaypoint(focus.waypointId).catch(showError);
    else services.map.getBounds(useFilterStore.getState().filter).then(showBounds, showError);
  }

  function showTarget(): void {
    selectWaypoint(null);
    const coordinates = target && getDisplayCoordinates(target);
    if (!coordinates || useMapStore.getState().isFollowing) return;
    const position = services.location.getPosition();
    const isNear = position && getDistanceM(position, coordinates) <= MAX_TARGET_FIT_DISTANCE_M;
    if (isNear) camera.fitBounds(getBoundsOfPair(position, coordinates));
    else camera.centerOn(coordinates);
  }

  const showChanges = useEffectEvent(() => {
    const importId = latestImport && latestImport.jobId;
    const targetId = isTargetLoading ? undefined : (target?.id ?? null);
    if (shownImportIdRef.current === undefined) shownImportIdRef.current = importId;
    if (shownTargetIdRef.current === undefined) shownTargetIdRef.current = targetId;
    if (!isReady) return;

    if (routeFocus && routeFocus !== shownFocusRef.current) showFocus(routeFocus);
    else if (targetId && targetId !== shownTargetIdRef.current) showTarget();
    else if (latestImport && importId !== shownImportIdRef.current) showBounds(latestImport.bounds);
    shownImportIdRef.current = importId;
    shownTargetIdRef.current = targetId;
    shownFocusRef.current = routeFocus;
  });

  useEffect(() => showChanges(), [isReady, routeFocus, latestImport, isTargetLoading, target?.id]);

  return showFocus;
}
