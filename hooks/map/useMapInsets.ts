import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapStore } from '../../contexts/mapStore';
import type { MapInsets } from '../../types/map';
import { useTarget } from './useTarget';

// Usual heights, not measured ones: the camera moves in the same frame in which these controls appear.
const TOP_CONTROLS_HEIGHT = 116;
const SEARCH_BAR_HEIGHT = 60;
const GUIDANCE_CARD_HEIGHT = 180;
const DEFAULT_SHEET_FRACTION = 0.5;

/** Returns a function that gives the covered parts of the map at the time of its call. sheetHeight is 0 until known. */
export function useMapInsets(sheetHeight: number): () => MapInsets {
  const safeArea = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const { target } = useTarget();
  return () =>
    useMapStore.getState().selectedWaypointId
      ? { top: safeArea.top + SEARCH_BAR_HEIGHT, bottom: sheetHeight || height * DEFAULT_SHEET_FRACTION }
      : {
          top: safeArea.top + TOP_CONTROLS_HEIGHT,
          bottom: safeArea.bottom + (target ? GUIDANCE_CARD_HEIGHT : 0),
        };
}
