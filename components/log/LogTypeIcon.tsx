import type { ReactElement } from 'react';

import type { LogType } from '../../types/log';
import { IconTile } from '../ui/IconTile';
import { WaypointIcon } from '../waypoint/WaypointIcon';

interface LogTypeIconProps {
  type: LogType;
}

export function LogTypeIcon({ type }: LogTypeIconProps): ReactElement {
  if (type === 'found') return <WaypointIcon waypoint={{ typeImage: 'traditional', found: true }} />;
  return type === 'didNotFind' ? (
    <IconTile name="close" tone="danger" />
  ) : (
    <IconTile name="notes" tone="neutral" />
  );
}
