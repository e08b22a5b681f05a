import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTarget } from '../../hooks/map/useTarget';
import { spacing } from '../../style/theme';
import { NextTargetOffer } from '../log/NextTargetOffer';
import { FirstRunCard } from './FirstRunCard';
import { GuidanceCard } from './GuidanceCard';

interface MapBottomCardsProps {
  isFirstRun: boolean;
  onOpenWaypoint: (waypointId: string) => void;
  onHeightChange: (height: number) => void;
}

export function MapBottomCards({
  isFirstRun,
  onOpenWaypoint,
  onHeightChange,
}: MapBottomCardsProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { target, removeTarget } = useTarget();
  return (
    <View
      style={[styles.cards, { paddingBottom: Math.max(bottom, spacing.md) }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      {isFirstRun && <FirstRunCard />}
      <NextTargetOffer />
      {/* The key hides the hint again for a new target. */}
      {target && (
        <GuidanceCard
          key={target.id}
          target={target}
          onOpenTarget={() => onOpenWaypoint(target.id)}
          onRemoveTarget={removeTarget}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: spacing.md, gap: spacing.sm, pointerEvents: 'box-none' },
});
