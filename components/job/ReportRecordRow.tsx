import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import type { ReportRecord } from '../../services/jobs';
import { getDisplayName } from '../../services/waypoints/derivedColumns';
import { formatDistance } from '../../utils/formatting';
import { Row } from '../ui/Row';
import { WaypointIcon } from '../waypoint/WaypointIcon';

interface ReportRecordRowProps {
  record: ReportRecord;
}

export function ReportRecordRow({ record }: ReportRecordRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { units } = useSettings();
  const { waypoint, label, reason, distanceM } = record;
  if (!waypoint) return <Row title={label} subtitle={reason ?? t('jobs.report.deleted')} />;

  const movement =
    distanceM !== null && t('jobs.report.movedBy', { distance: formatDistance(distanceM, units) });
  return (
    <Row
      title={getDisplayName(waypoint)}
      subtitle={[waypoint.code, movement].filter(Boolean).join(' · ')}
      leading={<WaypointIcon waypoint={waypoint} />}
      hasChevron
      onPress={() => navigation.push('WaypointDetail', { waypointId: waypoint.id })}
    />
  );
}
