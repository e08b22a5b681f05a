import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { STREET_ZOOM } from '../../config/map';
import { useFilterStore } from '../../contexts/filterStore';
import { setFollowing, useMapStore } from '../../contexts/mapStore';
import type { Coordinates } from '../../types/geo';
import type { MapFocus } from '../../types/navigation';
import { parseCoordinates } from '../../utils/coordinates';
import { useBackButton } from '../useBackButton';
import type { CameraControls } from './useMapCamera';

const SEARCH_DELAY_MS = 200;

export interface MapSearch {
  text: string;
  /** Set when text is a position. */
  coordinates: Coordinates | null;
  /** True while the results cover the map. */
  isOpen: boolean;
  changeText(text: string): void;
  close(): void;
  /** Goes to the typed coordinates, or fits the map to the matches. */
  submit(): void;
  showWaypoint(waypointId: string): void;
}

function setFilterSearch(search: string): void {
  const { filter, setFilter } = useFilterStore.getState();
  if (filter.search !== search) setFilter({ ...filter, search });
}

/** Typed words become the search of the filter that the map shares with the list. Typed coordinates do not. */
export function useMapSearch(camera: CameraControls, showFocus: (focus: MapFocus) => void): MapSearch {
  const filterSearch = useFilterStore((state) => state.filter.search);
  const [draft, setDraft] = useState<string | null>(null);
  // Another screen may change the search, and needs Android's back button.
  if (!useIsFocused() && draft !== null) setDraft(null);
  const applySearch = useDebouncedCallback(setFilterSearch, SEARCH_DELAY_MS);
  const text = draft ?? filterSearch;
  const coordinates = parseCoordinates(text);
  const isOpen = draft !== null && draft.trim() !== '';

  function close(): void {
    applySearch.flush();
    setDraft(null);
    Keyboard.dismiss();
  }

  useBackButton(isOpen, close);

  return {
    text,
    coordinates,
    isOpen,
    close,

    changeText(newText) {
      useMapStore.setState({ searchMarker: null, selectedWaypointId: null });
      applySearch(parseCoordinates(newText) ? '' : newText);
      if (newText === '') applySearch.flush();
      setDraft(newText === '' ? null : newText);
    },

    submit() {
      close();
      if (coordinates) {
        setFollowing(false);
        useMapStore.setState({ searchMarker: coordinates });
        camera.centerOn(coordinates, STREET_ZOOM);
      } else if (text.trim() !== '') {
        showFocus({ isFilterResult: true });
      }
    },

    showWaypoint(waypointId) {
      // The search has done its job, and the caches around the result should show too.
      applySearch('');
      close();
      showFocus({ waypointId });
    },
  };
}
