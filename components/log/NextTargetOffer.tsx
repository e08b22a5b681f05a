import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setNextTargetOffer, useNextTargetStore } from '../../contexts/nextTargetStore';
import { useTarget } from '../../hooks/map/useTarget';
import { useSettings } from '../../hooks/useSettings';
import { getDisplayName } from '../../services/waypoints/derivedColumns';
import { createThemedStyles, radius, shadows, spacing, useTheme } from '../../style/theme';
import { formatDistance } from '../../utils/formatting';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { WaypointIcon } from '../waypoint/WaypointIcon';

export function NextTargetOffer(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours } = useTheme();
  const { units } = useSettings();
  const { target, setTarget } = useTarget();
  const offer = useNextTargetStore((state) => state.offer);
  if (!offer || offer.targetId !== target?.id) return null;

  const name = getDisplayName(offer.waypoint);
  return (
    <Card style={styles.card}>
      <Row
        title={name}
        subtitle={t('logs.nextTarget.subtitle', { distance: formatDistance(offer.distanceM, units) })}
        leading={<WaypointIcon waypoint={offer.waypoint} size={32} />}
        trailing={
          <>
            <Button
              title={t('logs.nextTarget.accept')}
              label={t('logs.nextTarget.acceptLabel', { name })}
              isCompact
              style={styles.accept}
              onPress={() => {
                setTarget(offer.waypoint.id);
                setNextTargetOffer(null);
              }}
            />
            <IconButton
              icon="close"
              label={t('logs.nextTarget.dismiss')}
              colour={colours.textMuted}
              onPress={() => setNextTargetOffer(null)}
            />
          </>
        }
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  card: { ...shadows.floating, borderRadius: radius.sheet, borderWidth: 1, borderColor: colours.border },
  accept: { paddingHorizontal: spacing.md },
}));
