import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WaypointEditForm } from '../components/detail/WaypointEditForm';
import { WaypointFormLoader } from '../components/detail/WaypointFormLoader';
import type { ScreenProps } from '../types/navigation';

export function WaypointEditScreen({ route }: ScreenProps<'WaypointEdit'>): ReactElement {
  const { waypointId, parentId, coordinates } = route.params;
  const { t } = useTranslation();
  const title = t(waypointId ? 'detail.edit.title' : 'detail.edit.addTitle');
  return (
    <WaypointFormLoader title={title} waypointId={waypointId ?? parentId}>
      {(detail) => (
        <WaypointEditForm
          title={title}
          detail={waypointId ? detail : null}
          parent={(waypointId ? detail?.parent : detail?.waypoint) ?? null}
          initialCoordinates={coordinates}
        />
      )}
    </WaypointFormLoader>
  );
}
