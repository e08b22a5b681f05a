import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WaypointDetailSheet } from '../components/detail/WaypointDetailSheet';
import { FilterChips } from '../components/filter/FilterChips';
import { MapBanners } from '../components/map/MapBanners';
import { MapBottomCards } from '../components/map/MapBottomCards';
import { MapButtons } from '../components/map/MapButtons';
import { MapCanvas } from '../components/map/MapCanvas';
import { MapProviderSheet } from '../components/map/MapProviderSheet';
import { MapTopBar } from '../components/map/MapTopBar';
import { MapUnavailable } from '../components/map/MapUnavailable';
import { PinChoiceSheet } from '../components/map/PinChoiceSheet';
import { SearchResults } from '../components/map/SearchResults';
import { QueryState } from '../components/ui/QueryState';
import { selectWaypoint, useMapStore } from '../contexts/mapStore';
import { useLocationAccessPolling } from '../hooks/location/useLocationAccess';
import { useArrivalHaptic } from '../hooks/map/useArrivalHaptic';
import { useFollowMode } from '../hooks/map/useFollowMode';
import { useHasWaypoints } from '../hooks/map/useHasWaypoints';
import { useMapCamera } from '../hooks/map/useMapCamera';
import { useMapComponents } from '../hooks/map/useMapComponents';
import { useMapFocus } from '../hooks/map/useMapFocus';
import { useMapInsets } from '../hooks/map/useMapInsets';
import { useMapMarkers } from '../hooks/map/useMapMarkers';
import { useMapPress } from '../hooks/map/useMapPress';
import { useMapSearch } from '../hooks/map/useMapSearch';
import { useSelectionReveal } from '../hooks/map/useSelectionReveal';
import { useStyleFallback } from '../hooks/map/useStyleFallback';
import { useSnackbarInset } from '../hooks/useSnackbarInset';
import type { MapViewHandle } from '../platform/map';
import { createThemedStyles, sizes, spacing } from '../style/theme';
import type { ScreenProps } from '../types/navigation';

export function MapScreen({ route }: ScreenProps<'Map'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();
  const mapRef = useRef<MapViewHandle>(null);
  const [cardsHeight, setCardsHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isProviderSheetOpen, setIsProviderSheetOpen] = useState(false);
  const selectedWaypointId = useMapStore((state) => state.selectedWaypointId);
  const hasViewport = useMapStore((state) => state.viewport !== null);
  const hasWaypoints = useHasWaypoints();

  const componentsQuery = useMapComponents();
  const hasMap = !!componentsQuery.data && hasViewport;
  const styleFallback = useStyleFallback(hasMap);
  const camera = useMapCamera(mapRef, useMapInsets(sheetHeight));
  const loadedMarkers = useMapMarkers();
  const { handlePress, choice, closeChoice } = useMapPress(loadedMarkers.markers, camera);
  const showFocus = useMapFocus(camera, route.params?.focus);
  const search = useMapSearch(camera, showFocus);
  useFollowMode(camera);
  useSelectionReveal(camera, loadedMarkers.markers.pins, sheetHeight);
  useArrivalHaptic();
  useLocationAccessPolling();

  const isUncovered = !search.isOpen && selectedWaypointId === null;
  const bottomInset = selectedWaypointId ? sheetHeight : cardsHeight;
  // A message's Undo must not lie where the user expects the location button.
  useSnackbarInset(search.isOpen ? 0 : bottomInset, isUncovered && hasMap ? sizes.mapButton + spacing.sm : 0);
  const openProviderSheet = (): void => setIsProviderSheetOpen(true);

  return (
    <View style={styles.screen}>
      <QueryState query={componentsQuery}>
        {(components) =>
          components === null ? (
            <MapUnavailable />
          ) : (
            hasViewport && (
              <MapCanvas
                mapRef={mapRef}
                components={components}
                camera={camera}
                styleFallback={styleFallback}
                loadedMarkers={loadedMarkers}
                bottomInset={bottomInset}
                onPress={handlePress}
              />
            )
          )
        }
      </QueryState>

      {search.isOpen && (
        <Pressable
          role="button"
          aria-label={t('map.search.close')}
          style={StyleSheet.absoluteFill}
          onPress={search.close}
        />
      )}

      <View
        style={[
          styles.controls,
          { top: safeArea.top + spacing.md, left: safeArea.left, right: safeArea.right },
        ]}
      >
        <View style={styles.topControls}>
          <MapTopBar search={search} onChooseProvider={openProviderSheet} />
          {search.isOpen && (
            <View style={styles.searchResults}>
              <SearchResults search={search} />
            </View>
          )}
          {isUncovered && hasMap && hasWaypoints && <FilterChips isFloating />}
          {isUncovered && <MapBanners styleFallback={styleFallback} loadedMarkers={loadedMarkers} />}
        </View>
        {isUncovered && hasMap && <MapButtons camera={camera} onChooseProvider={openProviderSheet} />}
        {isUncovered && (
          <MapBottomCards
            isFirstRun={hasMap && hasWaypoints === false}
            onOpenWaypoint={(waypointId) => showFocus({ waypointId })}
            onHeightChange={setCardsHeight}
          />
        )}
      </View>

      <WaypointDetailSheet
        waypointId={selectedWaypointId}
        onClose={() => selectWaypoint(null)}
        onSelectWaypoint={selectWaypoint}
        onHeightChange={setSheetHeight}
      />
      <PinChoiceSheet {...choice} onClose={closeChoice} />
      <MapProviderSheet isOpen={isProviderSheetOpen} onClose={() => setIsProviderSheetOpen(false)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  screen: { flex: 1, backgroundColor: colours.background, overflow: 'hidden' },
  controls: { position: 'absolute', bottom: 0, justifyContent: 'space-between', pointerEvents: 'box-none' },
  topControls: { flexShrink: 1, gap: spacing.sm, pointerEvents: 'box-none' },
  searchResults: { paddingHorizontal: spacing.lg },
}));
