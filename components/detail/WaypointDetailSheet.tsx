import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused, useRoute } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWaypointDetail } from '../../hooks/detail/useWaypointDetail';
import { useBackButton } from '../../hooks/useBackButton';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { spacing } from '../../style/theme';
import { QueryState } from '../ui/QueryState';
import { SHEET_APPEARANCE } from '../ui/sheetAppearance';
import { DeletedWaypointState } from './DeletedWaypointState';
import { WaypointDetailView } from './WaypointDetailView';

const HANDLE_HEIGHT = 22;
const ESTIMATED_SUMMARY_HEIGHT = 360;
/** The share of the window that the resting sheet may cover, so that the pin stays in view. */
const MAX_RESTING_SHARE = 0.62;
const EXPANDED_INDEX = 1;
const ANIMATION = { duration: 220 };

interface WaypointDetailSheetProps {
  waypointId: string | null;
  onClose: () => void;
  onSelectWaypoint: (waypointId: string) => void;
  /** Receives the points that the resting sheet covers. */
  onHeightChange?: (height: number) => void;
}

/** The non-modal sheet over the map. It rests at the summary, and expands to the whole detail. */
export function WaypointDetailSheet({
  waypointId,
  onClose,
  onSelectWaypoint,
  onHeightChange,
}: WaypointDetailSheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isFocused = useIsFocused();
  const query = useWaypointDetail(waypointId);
  const scrollViewRef = useScrollToFocusedInput();
  const sheetRef = useRef<BottomSheet>(null);
  const [summaryHeight, setSummaryHeight] = useState(ESTIMATED_SUMMARY_HEIGHT);
  const [isExpanded, setIsExpanded] = useState(false);
  const [mountedId, setMountedId] = useState<string | null>(null);
  if (waypointId === null && isExpanded) setIsExpanded(false);
  if (isExpanded && mountedId !== waypointId) setMountedId(waypointId);

  const restingHeight = Math.round(
    Math.min(
      HANDLE_HEIGHT + summaryHeight + Math.max(insets.bottom, spacing.md),
      window.height * MAX_RESTING_SHARE,
    ),
  );
  const snapPoints = useMemo(() => [restingHeight, '100%'], [restingHeight]);
  const reportHeight = useEffectEvent((height: number) => onHeightChange?.(height));
  useEffect(() => {
    if (waypointId !== null) reportHeight(restingHeight);
  }, [waypointId, restingHeight]);

  // "Show on map" and "Set as target" pass new parameters to the map, which an expanded sheet would hide.
  const { params } = useRoute();
  const revealMap = useEffectEvent(() => isExpanded && sheetRef.current?.collapse());
  useEffect(() => void revealMap(), [params]);

  useBackButton(isFocused && waypointId !== null, () =>
    isExpanded ? sheetRef.current?.collapse() : onClose(),
  );

  if (waypointId === null) return null;

  function expand(): void {
    setMountedId(waypointId);
    sheetRef.current?.expand();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      {...SHEET_APPEARANCE}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose
      keyboardBehavior="extend"
      keyboardBlurBehavior="none"
      topInset={insets.top + spacing.sm}
      animationConfigs={ANIMATION}
      onAnimate={(_fromIndex, toIndex) => toIndex === EXPANDED_INDEX && setMountedId(waypointId)}
      onChange={(index) => setIsExpanded(index === EXPANDED_INDEX)}
      onClose={onClose}
    >
      <BottomSheetScrollView key={waypointId} ref={scrollViewRef} keyboardShouldPersistTaps="handled">
        <QueryState query={query}>
          {(detail) =>
            detail ? (
              <WaypointDetailView
                detail={detail}
                sheet={{
                  isContentMounted: mountedId === waypointId,
                  onSummaryLayout: setSummaryHeight,
                  expand,
                }}
                onSelectWaypoint={onSelectWaypoint}
                onClose={onClose}
              />
            ) : (
              <DeletedWaypointState onClose={onClose} />
            )
          }
        </QueryState>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
