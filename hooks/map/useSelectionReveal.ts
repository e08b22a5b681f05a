import { useEffect, useEffectEvent } from 'react';

import { setFollowing, useMapStore } from '../../contexts/mapStore';
import type { MapPin } from '../../types/map';
import type { CameraControls } from './useMapCamera';

/** Moves the selected pin into view when the detail sheet, of sheetHeight, or the screen's edge hides it. */
export function useSelectionReveal(camera: CameraControls, pins: MapPin[], sheetHeight: number): void {
  const selectedId = useMapStore((state) => state.selectedWaypointId);
  const pin = pins.find(({ id }) => id === selectedId);

  const revealPin = useEffectEvent(() => {
    if (!pin || camera.isUncovered(pin)) return;
    setFollowing(false);
    camera.centerOn(pin);
  });

  useEffect(() => revealPin(), [pin?.id, pin?.lat, pin?.lon, sheetHeight]);
}
