import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent } from 'react';

import { NEIGHBOURHOOD_ZOOM, WORLD_CAMERA } from '../../config/map';
import { useMapStore } from '../../contexts/mapStore';
import { useIsLocationBlocked, useLocationStatus } from '../location/useLocationStatus';
import { useServices } from '../useServices';
import type { CameraControls } from './useMapCamera';

const KEEP_AWAKE_TAG = 'followMode';

/** While follow mode is on, moves the camera with each fix and keeps the screen on. A fix renders nothing. */
export function useFollowMode(camera: CameraControls): void {
  const { location } = useServices();
  const isFocused = useIsFocused();
  const isBlocked = useIsLocationBlocked();
  const isActive = useMapStore((state) => state.isFollowing) && isFocused && !isBlocked;
  const hasViewport = useMapStore((state) => state.viewport !== null);
  const hasFix = useLocationStatus() === 'tracking';

  const centerOnPosition = useEffectEvent((minZoom?: number) => {
    const position = location.getPosition();
    if (position && !camera.isGestureActive()) camera.centerOn(position, minZoom);
  });

  const leaveWorldView = useEffectEvent(() => {
    if (camera.getCamera().zoom === WORLD_CAMERA.zoom) centerOnPosition(NEIGHBOURHOOD_ZOOM);
  });

  useEffect(() => {
    if (hasViewport && hasFix) leaveWorldView();
  }, [hasViewport, hasFix]);

  useEffect(() => {
    if (!isActive || !hasFix) return;
    centerOnPosition(NEIGHBOURHOOD_ZOOM);
    return location.store.subscribe(
      (state, previous) => state.position !== previous.position && centerOnPosition(),
    );
  }, [isActive, hasFix, location]);

  useEffect(() => {
    if (!isActive) return;
    // Android rejects both calls when the activity is gone, and then there is no screen to keep on.
    const activation = activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
    return () => void activation.then(() => deactivateKeepAwake(KEEP_AWAKE_TAG)).catch(() => undefined);
  }, [isActive]);
}
