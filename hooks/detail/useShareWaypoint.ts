import { showError } from '../../contexts/snackbarStore';
import type { WaypointDetail } from '../../services/detail/detailService';
import { getDisplayName } from '../../services/waypoints/derivedColumns';
import { formatCoordinates, toCoordinates } from '../../utils/coordinates';
import { getSafeLink } from '../../utils/links';
import { usePlatform } from '../useServices';

/** Shares the original position, so that a solved puzzle is not given away by accident. */
export function useShareWaypoint(): (detail: WaypointDetail) => void {
  const { externalApps } = usePlatform();
  return ({ waypoint, details }) => {
    const coordinates = toCoordinates(waypoint.lat, waypoint.lon);
    const lines = [
      `${getDisplayName(waypoint)} (${waypoint.code})`,
      coordinates && formatCoordinates(coordinates),
      getSafeLink(details.url),
    ];
    externalApps.shareText(lines.filter(Boolean).join('\n')).catch(showError);
  };
}
