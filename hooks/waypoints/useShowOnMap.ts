import { useTranslation } from 'react-i18next';

import { useFilterStore } from '../../contexts/filterStore';
import { showMessage } from '../../contexts/snackbarStore';
import { getFilterCriteria } from '../../services/waypoints/filterCriteria';
import type { WaypointFilter } from '../../types/filter';
import { useAppNavigation } from '../useAppNavigation';

/** Makes a filter the shared one, and fits the map to its matches. */
export function useShowOnMap(): (filter: WaypointFilter) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (filter) => {
    const { filter: previousFilter, setFilter } = useFilterStore.getState();
    setFilter(filter);
    navigation.showMap({ isFilterResult: true });
    const losesCriteria = getFilterCriteria({ ...previousFilter, listIds: [] }).length > 0;
    if (filter !== previousFilter && losesCriteria) {
      showMessage(t('waypoints.mapFilterReplaced'), {
        title: t('common.actions.undo'),
        onPress: () => setFilter(previousFilter),
      });
    }
  };
}
