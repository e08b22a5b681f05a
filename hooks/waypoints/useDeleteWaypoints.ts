import { askForConfirmation } from '../../contexts/dialogStore';
import { showMessage } from '../../contexts/snackbarStore';
import { t } from '../../locales/i18n';
import type { Services } from '../../services/startServices';
import { type DeletionPreview, LOSS_KINDS } from '../../services/waypoints/deletion';
import type { WaypointSelection } from '../../types/filter';
import { useServiceMutation } from '../useServiceMutation';

function describeDeletion({ waypointIds, lossCounts }: DeletionPreview): string {
  const message = t('waypoints.deletion.message', { count: waypointIds.length });
  const losses = LOSS_KINDS.filter((kind) => lossCounts[kind] > 0).map(
    (kind) => `•  ${t(`waypoints.deletion.losses.${kind}`, { count: lossCounts[kind] })}`,
  );
  if (losses.length === 0) return message;
  return [message, '', t('waypoints.deletion.lossHeading'), ...losses].join('\n');
}

/** Returns whether anything was deleted. */
export async function askAndDeleteWaypoints(
  services: Services,
  selection: WaypointSelection,
): Promise<boolean> {
  const preview = await services.waypoints.previewDeletion(selection);
  if (!preview) return false;
  const { waypointIds, name } = preview;
  const count = waypointIds.length;
  const isConfirmed = await askForConfirmation({
    title:
      name === null ? t('waypoints.deletion.title', { count }) : t('waypoints.deletion.titleNamed', { name }),
    message: describeDeletion(preview),
    confirmTitle: t('common.actions.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  await services.waypoints.delete({ waypointIds });
  showMessage(t('waypoints.deletion.done', { count }));
  return true;
}

/** Asks first, naming what would be lost. onDeleted runs only after a confirmed deletion. */
export function useDeleteWaypoints(): (selection: WaypointSelection, onDeleted?: () => void) => void {
  const { mutate } = useServiceMutation(
    async (services, { selection, onDeleted }: { selection: WaypointSelection; onDeleted?: () => void }) => {
      if (await askAndDeleteWaypoints(services, selection)) onDeleted?.();
    },
  );
  return (selection, onDeleted) => mutate({ selection, onDeleted });
}
