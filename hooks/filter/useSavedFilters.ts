import { useTranslation } from 'react-i18next';

import { showMessage } from '../../contexts/snackbarStore';
import type { SavedFilter } from '../../services/waypoints/filterService';
import type { WaypointFilter } from '../../types/filter';
import { askForName } from '../lists/askForName';
import { useServiceMutation } from '../useServiceMutation';
import { useServiceQuery } from '../useServiceQuery';
import { showUndoMessage } from '../waypoints/showUndoMessage';

interface SavedFilters {
  savedFilters: SavedFilter[];
  /** Asks for the name. */
  saveFilter(filter: WaypointFilter): void;
  deleteFilter(savedFilter: SavedFilter): void;
}

export function useSavedFilters(): SavedFilters {
  const { t } = useTranslation();
  const { data: savedFilters = [] } = useServiceQuery({
    key: ['savedFilters'],
    topics: ['savedFilters', 'lists', 'files'],
    load: (services) => services.filters.listSaved(),
  });

  const saving = useServiceMutation(async ({ filters }, filter: WaypointFilter) => {
    const name = await askForName({
      title: t('filter.saved.save'),
      confirmTitle: t('common.actions.save'),
      existingItems: savedFilters,
    });
    if (name === null) return;
    await filters.save(name, filter);
    showMessage(t('filter.saved.done', { name }));
  });

  const deletion = useServiceMutation(async ({ filters }, { id, name, filter }: SavedFilter) => {
    await filters.deleteSaved(id);
    showUndoMessage(t('filter.saved.deleted', { name }), () => filters.save(name, filter));
  });

  return { savedFilters, saveFilter: saving.mutate, deleteFilter: deletion.mutate };
}
