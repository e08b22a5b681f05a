import type { Unsubscribe } from '../platform/device';
import type { Services } from '../services/startServices';
import { useFilterStore } from './filterStore';
import { showError } from './snackbarStore';

async function removeMissingReferences({ filters }: Services): Promise<void> {
  const { filter, setFilter } = useFilterStore.getState();
  const validFilter = await filters.removeMissingReferences(filter);
  const isUnchangedMeanwhile = useFilterStore.getState().filter === filter;
  if (validFilter !== filter && isUnchangedMeanwhile) setFilter(validFilter);
}

/** Restores the filter and the order, stores each change, and drops a deleted list or overlay from the filter. */
export async function connectFilterStore(services: Services): Promise<Unsubscribe> {
  useFilterStore.setState(await services.filters.getActiveView());
  const unsubscribeFromStore = useFilterStore.subscribe((view) => {
    services.filters.setActiveView(view).catch(showError);
  });
  const unsubscribeFromChanges = services.context.changes.subscribe((topics) => {
    if (topics.includes('lists') || topics.includes('files'))
      removeMissingReferences(services).catch(showError);
  });
  return () => {
    unsubscribeFromStore();
    unsubscribeFromChanges();
  };
}
