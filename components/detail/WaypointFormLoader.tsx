import type { ReactElement } from 'react';

import { useWaypointDetail } from '../../hooks/detail/useWaypointDetail';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { WaypointDetail } from '../../services/detail/detailService';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { DeletedWaypointState } from './DeletedWaypointState';

interface WaypointFormLoaderProps {
  title: string;
  waypointId: string | undefined;
  /** Renders a whole screen. detail is null exactly when waypointId is undefined. */
  children: (detail: WaypointDetail | null) => ReactElement;
}

/** Shows the loading, error and deleted states of a form whose initial values come from a waypoint. */
export function WaypointFormLoader({ title, waypointId, children }: WaypointFormLoaderProps): ReactElement {
  const navigation = useAppNavigation();
  const query = useWaypointDetail(waypointId);
  if (!waypointId) return children(null);
  if (query.data) return children(query.data);
  return (
    <Screen title={title} isForm>
      <QueryState query={query}>{() => <DeletedWaypointState onClose={navigation.goBack} />}</QueryState>
    </Screen>
  );
}
