import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSetMembership } from '../../hooks/lists/useSetMembership';
import type { WaypointDetail } from '../../services/detail/detailService';
import { getDisplayName } from '../../services/waypoints/derivedColumns';
import { useIsLargeText } from '../../style/fontScale';
import { spacing, useTheme } from '../../style/theme';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { WaypointIcon } from '../waypoint/WaypointIcon';

const ICON_SIZE = 48;

interface DetailHeaderProps {
  detail: WaypointDetail;
  /** Adds a Close button. */
  onClose?: () => void;
}

export function DetailHeader({ detail, onClose }: DetailHeaderProps): ReactElement {
  const { waypoint, isHighlighted } = detail;
  const { t } = useTranslation();
  const { colours, tones } = useTheme();
  const setMembership = useSetMembership(waypoint.id);
  const isLargeText = useIsLargeText();
  const facts = [
    waypoint.code,
    t(`common.types.${waypoint.typeImage}`),
    waypoint.owner && t('detail.byOwner', { owner: waypoint.owner }),
  ];
  const hasDidNotFind = waypoint.didNotFind && !waypoint.found;
  return (
    <View style={styles.header}>
      <WaypointIcon waypoint={waypoint} size={ICON_SIZE} />
      <View style={styles.text}>
        <Text role="heading" variant="title" numberOfLines={onClose ? 2 : undefined} selectable={!onClose}>
          {getDisplayName(waypoint)}
        </Text>
        <Text variant="subhead" colour="textMuted" numberOfLines={isLargeText ? 4 : 2}>
          {facts.filter(Boolean).join('\u00A0· ')}
        </Text>
        {(waypoint.found || hasDidNotFind || waypoint.status !== 'active') && (
          <View style={styles.badges}>
            {waypoint.found && <Badge tone="warning" title={t('common.logTypes.found')} />}
            {hasDidNotFind && <Badge tone="danger" title={t('common.logTypes.didNotFind')} />}
            {waypoint.status !== 'active' && (
              <Badge
                tone={waypoint.status === 'archived' ? 'danger' : 'neutral'}
                title={t(`common.statuses.${waypoint.status}`)}
              />
            )}
          </View>
        )}
      </View>
      {!detail.parent && (
        <IconButton
          icon={isHighlighted ? 'star' : 'star-border'}
          label={t(isHighlighted ? 'detail.removeHighlight' : 'detail.highlight')}
          colour={tones.warning.fill}
          onPress={() => setMembership('highlighted', !isHighlighted)}
        />
      )}
      {onClose && (
        <IconButton
          icon="close"
          label={t('common.actions.close')}
          colour={colours.textMuted}
          onPress={onClose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  text: { flex: 1, marginLeft: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
