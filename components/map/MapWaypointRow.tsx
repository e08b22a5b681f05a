import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Waypoint } from '../../database/schema/waypoints';
import { usePositionGetter } from '../../hooks/location/usePosition';
import { useSettings } from '../../hooks/useSettings';
import { getDisplayCoordinates, getDisplayName } from '../../services/waypoints/derivedColumns';
import { formatDistance } from '../../utils/formatting';
import { getDistanceM } from '../../utils/geodesy';
import { Row } from '../ui/Row';
import { WaypointIcon } from '../waypoint/WaypointIcon';

interface MapWaypointRowProps {
  waypoint: Waypoint;
  onPress: (waypointId: string) => void;
}

export function MapWaypointRow({ waypoint, onPress }: MapWaypointRowProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const position = usePositionGetter()();
  const coordinates = getDisplayCoordinates(waypoint);
  return (
    <Row
      leading={<WaypointIcon waypoint={waypoint} />}
      title={getDisplayName(waypoint)}
      subtitle={[waypoint.code, t(`common.types.${waypoint.typeImage}`)].filter(Boolean).join(' · ')}
      value={formatDistance(position && coordinates && getDistanceM(position, coordinates), units)}
      onPress={() => onPress(waypoint.id)}
    />
  );
}
