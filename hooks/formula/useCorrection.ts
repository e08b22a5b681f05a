import { useTranslation } from 'react-i18next';

import { showMessage } from '../../contexts/snackbarStore';
import type { Waypoint } from '../../database/schema/waypoints';
import type { Coordinates } from '../../types/geo';
import { toCoordinates } from '../../utils/coordinates';
import { useServiceMutation } from '../useServiceMutation';

/** Returns the function that corrects cache. It offers Undo, because it may replace an earlier solution. */
export function useCorrection(cache: Waypoint): (coordinates: Coordinates) => void {
  const { t } = useTranslation();
  const undoMutation = useServiceMutation(({ edits }, coordinates: Coordinates | null) =>
    edits.setCorrectedCoordinates(cache.id, coordinates),
  );
  return useServiceMutation(
    async ({ edits }, coordinates: Coordinates) => {
      await edits.setCorrectedCoordinates(cache.id, coordinates);
      return toCoordinates(cache.correctedLat, cache.correctedLon);
    },
    {
      onSuccess: (previousCoordinates) =>
        showMessage(t('formulas.correctedSaved'), {
          title: t('common.actions.undo'),
          onPress: () => undoMutation.mutate(previousCoordinates),
        }),
    },
  ).mutate;
}
