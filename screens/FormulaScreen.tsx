import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WaypointFormLoader } from '../components/detail/WaypointFormLoader';
import { FormulaEditForm } from '../components/formula/FormulaEditForm';
import type { ScreenProps } from '../types/navigation';

export function FormulaScreen({ route }: ScreenProps<'Formula'>): ReactElement {
  const { parentId, waypointId } = route.params;
  const { t } = useTranslation();
  return (
    <WaypointFormLoader title={t('formulas.title')} waypointId={waypointId ?? parentId}>
      {(detail) => {
        const cache = waypointId ? detail?.parent : detail?.waypoint;
        if (!cache) throw new Error(`waypointId must be a child of parentId ${parentId}, got ${waypointId}`);
        return <FormulaEditForm cache={cache} child={waypointId ? detail : null} />;
      }}
    </WaypointFormLoader>
  );
}
