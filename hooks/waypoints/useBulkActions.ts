import { useDialogStore } from '../../contexts/dialogStore';
import { showMessage } from '../../contexts/snackbarStore';
import { t } from '../../locales/i18n';
import type { Services } from '../../services/startServices';
import type { WaypointSelection } from '../../types/filter';
import type { NamedList } from '../../types/list';
import type { Pin } from '../../types/waypoint';
import { useServiceMutation } from '../useServiceMutation';
import { showUndoMessage } from './showUndoMessage';
import { askAndDeleteWaypoints } from './useDeleteWaypoints';

interface BulkActions {
  isRunning: boolean;
  addToList(list: NamedList): void;
  removeFromList(list: NamedList): void;
  setPin(pin: Pin): void;
  deleteWaypoints(): void;
}

// Each of these returns whether it changed anything.

async function addToList(
  { lists }: Services,
  selection: WaypointSelection,
  { id, name }: NamedList,
): Promise<boolean> {
  const waypointIds = await lists.addMembers(id, selection);
  const count = waypointIds.length;
  if (count === 0) showMessage(t('lists.noneAdded', { name }));
  else showUndoMessage(t('lists.added', { count, name }), () => lists.removeMembers(id, { waypointIds }));
  return count > 0;
}

async function removeFromList(
  { lists }: Services,
  selection: WaypointSelection,
  { id, name }: NamedList,
): Promise<boolean> {
  const waypointIds = await lists.removeMembers(id, selection);
  const count = waypointIds.length;
  if (count === 0) showMessage(t('lists.noneRemoved', { name }));
  else showUndoMessage(t('lists.removed', { count, name }), () => lists.addMembers(id, { waypointIds }));
  return count > 0;
}

async function setPin({ waypoints }: Services, selection: WaypointSelection, pin: Pin): Promise<boolean> {
  const previousPins = await waypoints.setPins(selection, pin);
  const count = previousPins.length;
  if (count === 0) showMessage(t('waypoints.selection.nonePinned'));
  else showUndoMessage(t('waypoints.selection.pinned', { count }), () => waypoints.restorePins(previousPins));
  return count > 0;
}

/** onChanged runs after an action that changed something. */
export function useBulkActions(selection: WaypointSelection, onChanged: () => void): BulkActions {
  const { mutate, isPending } = useServiceMutation(
    (services, action: (services: Services) => Promise<boolean>) => action(services),
    { onSuccess: (hasChanged) => hasChanged && onChanged() },
  );
  const isAwaitingConfirmation = useDialogStore((state) => state.request !== null);
  return {
    isRunning: isPending && !isAwaitingConfirmation,
    addToList: (list) => mutate((services) => addToList(services, selection, list)),
    removeFromList: (list) => mutate((services) => removeFromList(services, selection, list)),
    setPin: (pin) => mutate((services) => setPin(services, selection, pin)),
    deleteWaypoints: () => mutate((services) => askAndDeleteWaypoints(services, selection)),
  };
}
