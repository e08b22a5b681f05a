import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WaypointFormLoader } from '../components/detail/WaypointFormLoader';
import { ProjectionEditForm } from '../components/formula/ProjectionEditForm';
import type { ScreenProps } from '../types/navigation';

export function ProjectionScreen({ route }: ScreenProps<'Projection'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WaypointFormLoader title={t('formulas.projection.title')} waypointId={route.params?.waypointId}>
      {(detail) => <ProjectionEditForm waypoint={detail?.waypoint ?? null} />}
    </WaypointFormLoader>
  );
}
