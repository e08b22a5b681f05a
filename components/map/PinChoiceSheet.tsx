import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectWaypoint } from '../../contexts/mapStore';
import type { Waypoint } from '../../database/schema/waypoints';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { WaypointRow } from '../waypoint/WaypointRow';

/** Thousands of waypoints can share one position, and a sheet renders all of its rows. */
const PAGE_SIZE = 40;

interface PinChoiceSheetProps {
  waypoints: Waypoint[];
  isOpen: boolean;
  onClose: () => void;
}

export function PinChoiceSheet({ waypoints, isOpen, onClose }: PinChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  function chooseWaypoint(waypointId: string): void {
    onClose();
    selectWaypoint(waypointId);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('map.chooser.title', { count: waypoints.length })}>
      {waypoints.slice(0, rowCount).map((waypoint) => (
        <WaypointRow key={waypoint.id} waypoint={waypoint} onPress={chooseWaypoint} />
      ))}
      {waypoints.length > rowCount && (
        <Button
          title={t('map.chooser.showMore')}
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
