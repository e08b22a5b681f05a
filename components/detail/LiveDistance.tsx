import type { ReactElement } from 'react';

import { usePosition } from '../../hooks/location/usePosition';
import { useSettings } from '../../hooks/useSettings';
import type { Coordinates } from '../../types/geo';
import { formatDistance } from '../../utils/formatting';
import { getDistanceM } from '../../utils/geodesy';

interface LiveDistanceProps {
  coordinates: Coordinates | null;
}

/** Goes inside a Text, and is the only part of the detail that renders again on a position update. */
export function LiveDistance({ coordinates }: LiveDistanceProps): ReactElement {
  const position = usePosition();
  const { units } = useSettings();
  return <>{formatDistance(position && coordinates && getDistanceM(position, coordinates), units)}</>;
}
