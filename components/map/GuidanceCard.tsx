import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { Waypoint } from '../../database/schema/waypoints';
import { useWaypointDetail } from '../../hooks/detail/useWaypointDetail';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createThemedStyles, radius, spacing, useTheme } from '../../style/theme';
import { QuickLogButtons } from '../log/QuickLogButtons';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { MapCard } from './MapCard';
import { TargetSummary } from './TargetSummary';

/** Below this width the log buttons take a line of their own. */
const MAIN_ACTIONS_WIDTH = 220;

interface GuidanceCardProps {
  target: Waypoint;
  onOpenTarget: () => void;
  onRemoveTarget: () => void;
}

export function GuidanceCard({ target, onOpenTarget, onRemoveTarget }: GuidanceCardProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const navigation = useAppNavigation();
  const [isHintShown, setIsHintShown] = useState(false);
  // A stage or a final is logged, and has its hint, under its cache.
  const cacheDetail = useWaypointDetail(target.parentId ?? target.id).data;
  const cache = target.parentId ? cacheDetail?.waypoint : target;
  const hint = cacheDetail?.details.hint;

  return (
    <MapCard>
      <View style={styles.content}>
        <TargetSummary target={target} onPress={onOpenTarget} />
        {hint && isHintShown ? (
          <View style={styles.hint}>
            <Text variant="subhead">{hint}</Text>
          </View>
        ) : null}
        <View style={styles.actions}>
          <View style={[styles.mainActions, { flexBasis: MAIN_ACTIONS_WIDTH * fontScale }]}>
            {cache?.kind === 'cache' && !cache.found ? (
              <QuickLogButtons waypointId={cache.id} isCompact />
            ) : (
              cache && (
                <Button
                  title={t('map.menu.removeTarget')}
                  icon="near-me-disabled"
                  variant="secondary"
                  isCompact
                  onPress={onRemoveTarget}
                />
              )
            )}
          </View>
          <View style={styles.tools}>
            {hint ? (
              <IconButton
                icon={isHintShown ? 'lightbulb' : 'lightbulb-outline'}
                label={t(isHintShown ? 'map.target.hideHint' : 'map.target.showHint')}
                colour={colours.link}
                style={styles.tool}
                onPress={() => setIsHintShown(!isHintShown)}
              />
            ) : null}
            <IconButton
              icon="explore"
              label={t('map.target.compass')}
              colour={colours.link}
              style={styles.tool}
              onPress={() => navigation.open('Compass')}
            />
          </View>
        </View>
      </View>
    </MapCard>
  );
}

const useStyles = createThemedStyles(({ colours, tones }) => ({
  content: { padding: 14, gap: spacing.md },
  hint: { padding: spacing.md, borderRadius: radius.card, backgroundColor: tones.warning.background },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  mainActions: { flexGrow: 100, flexShrink: 1 },
  tools: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  tool: { flexGrow: 1, borderRadius: radius.card, backgroundColor: colours.surfaceSubtle },
}));
