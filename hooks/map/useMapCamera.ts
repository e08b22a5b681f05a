import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useDebouncedCallback, useThrottledCallback } from 'use-debounce';

import { CAMERA_ANIMATION_MS, WORLD_CAMERA } from '../../config/map';
import { resetMapStore, setFollowing, useMapStore } from '../../contexts/mapStore';
import type { MapViewHandle } from '../../platform/map';
import { reportError } from '../../services/errors';
import {
  getCenteredCamera,
  getFittedCamera,
  getVisibleBounds,
  isPinUncovered,
} from '../../services/map/mercator';
import { createPanDetector } from '../../services/map/panDetector';
import type { BoundingBox, Coordinates } from '../../types/geo';
import type { MapCamera, MapInsets, ZoomRange } from '../../types/map';
import { useServices } from '../useServices';

/** The viewport is published when the camera has rested for this long, and in between during a long movement. */
const CAMERA_REST_MS = 100;
const MAX_PUBLISH_DELAY_MS = CAMERA_ANIMATION_MS + 2 * CAMERA_REST_MS;
const SAVE_INTERVAL_MS = 2000;
const GESTURE_END_MS = 400;

export interface CameraControls {
  getCamera(): MapCamera;
  isGestureActive(): boolean;
  isUncovered(coordinates: Coordinates): boolean;
  /** Puts coordinates in the middle of the uncovered map, and zooms in when the map is further out than minZoom. */
  centerOn(coordinates: Coordinates, minZoom?: number): void;
  fitBounds(bounds: BoundingBox, zoomRange?: ZoomRange): void;
  handleCameraChange(camera: MapCamera, isGesture: boolean): void;
}

/** Restores, moves and stores the camera of the map behind mapRef, and publishes its viewport to mapStore. */
export function useMapCamera(
  mapRef: RefObject<MapViewHandle | null>,
  getInsets: () => MapInsets,
): CameraControls {
  const services = useServices();
  const { width, height } = useSafeAreaFrame();
  const cameraRef = useRef<MapCamera>(WORLD_CAMERA);
  const lastGestureAtRef = useRef(0);
  const [detectPan] = useState(createPanDetector);

  const saveCamera = useThrottledCallback(
    () => void services.map.saveCamera(cameraRef.current).catch(reportError),
    SAVE_INTERVAL_MS,
    { leading: false },
  );

  function publishViewport(): void {
    const camera = cameraRef.current;
    const size = { width, height };
    useMapStore.setState({ viewport: { camera, size, bounds: getVisibleBounds(camera, size) } });
  }

  const publishViewportAtRest = useDebouncedCallback(publishViewport, CAMERA_REST_MS, {
    maxWait: MAX_PUBLISH_DELAY_MS,
  });

  const restoreCamera = useEffectEvent((storedCamera: MapCamera | null) => {
    if (useMapStore.getState().viewport) return;
    cameraRef.current = storedCamera ?? WORLD_CAMERA;
    publishViewport();
  });

  useEffect(() => {
    let isMounted = true;
    void services.map
      .getCamera()
      .catch((error: unknown) => void reportError(error))
      .then((storedCamera) => isMounted && restoreCamera(storedCamera ?? null));
    return () => {
      isMounted = false;
      saveCamera.cancel();
      publishViewportAtRest.cancel();
      resetMapStore();
    };
  }, [services, saveCamera, publishViewportAtRest]);

  const handleResize = useEffectEvent(() => useMapStore.getState().viewport && publishViewport());
  useEffect(() => void handleResize(), [width, height]);

  function moveCamera(camera: MapCamera): void {
    const isFirstView = cameraRef.current.zoom === WORLD_CAMERA.zoom;
    cameraRef.current = camera;
    mapRef.current?.moveCamera(camera, isFirstView ? 0 : CAMERA_ANIMATION_MS);
    // The destination's pins load during the animation.
    publishViewport();
    saveCamera();
  }

  return {
    getCamera: () => cameraRef.current,
    isGestureActive: () => Date.now() - lastGestureAtRef.current < GESTURE_END_MS,
    isUncovered: (coordinates) =>
      isPinUncovered(coordinates, cameraRef.current, { width, height }, getInsets()),
    centerOn: (coordinates, minZoom = 0) =>
      moveCamera(getCenteredCamera(coordinates, Math.max(minZoom, cameraRef.current.zoom), getInsets())),
    fitBounds: (bounds, zoomRange) =>
      moveCamera(getFittedCamera(bounds, { width, height }, getInsets(), zoomRange)),

    handleCameraChange(camera, isGesture) {
      if (isGesture) lastGestureAtRef.current = Date.now();
      if (detectPan(cameraRef.current, camera, isGesture) && useMapStore.getState().isFollowing)
        setFollowing(false);
      cameraRef.current = camera;
      publishViewportAtRest();
      saveCamera();
    },
  };
}
