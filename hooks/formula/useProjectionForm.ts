import { type FormikProps, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { showMessage } from '../../contexts/snackbarStore';
import type { Waypoint } from '../../database/schema/waypoints';
import { parseBearing, parseDistanceM, type ProjectionUnit } from '../../services/formulas/projectionInput';
import { getDisplayCoordinates } from '../../services/waypoints/derivedColumns';
import type { Coordinates } from '../../types/geo';
import { formatCoordinates } from '../../utils/coordinates';
import { projectCoordinates } from '../../utils/projection';
import { usePosition } from '../location/usePosition';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { useServiceMutation } from '../useServiceMutation';
import { useSettings } from '../useSettings';

interface ProjectionValues {
  isFromWaypoint: boolean;
  bearing: string;
  distance: string;
  unit: ProjectionUnit;
  name: string;
}

export interface ProjectionForm {
  form: FormikProps<ProjectionValues>;
  waypointCoordinates: Coordinates | null;
  origin: Coordinates | null;
  result: Coordinates | null;
  isSaving: boolean;
}

function getResult(origin: Coordinates | null, values: ProjectionValues): Coordinates | null {
  const bearing = parseBearing(values.bearing);
  const distanceM = parseDistanceM(values.distance, values.unit);
  return origin && bearing !== null && distanceM !== null
    ? projectCoordinates(origin, bearing, distanceM)
    : null;
}

/** The new waypoint joins the cache of waypoint, when there is one. */
export function useProjectionForm(waypoint: Waypoint | null): ProjectionForm {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const position = usePosition();
  const { units } = useSettings();
  const waypointCoordinates = waypoint && getDisplayCoordinates(waypoint);
  const parentId = waypoint?.kind === 'cache' ? waypoint.id : (waypoint?.parentId ?? null);
  const getOrigin = (values: ProjectionValues) => (values.isFromWaypoint ? waypointCoordinates : position);

  const saveMutation = useServiceMutation(
    ({ edits }, { values, origin }: { values: ProjectionValues; origin: Coordinates }) =>
      edits.create(parentId, {
        name: values.name.trim() || t('formulas.projection.name'),
        typeImage: parentId ? 'stage' : 'userPoint',
        coordinates: getResult(origin, values),
        description: t('formulas.projection.description', {
          distance: values.distance.trim(),
          unit: t(`formulas.projection.units.${values.unit}`),
          bearing: parseBearing(values.bearing),
          origin: formatCoordinates(origin),
        }),
      }),
    {
      onSuccess(waypointId) {
        markAsSaved();
        showMessage(t('detail.edit.saved'));
        navigation.replace('WaypointDetail', { waypointId });
      },
    },
  );
  const form = useFormik<ProjectionValues>({
    initialValues: {
      isFromWaypoint: waypointCoordinates !== null,
      bearing: '',
      distance: '',
      unit: units === 'metric' ? 'metres' : 'feet',
      name: '',
    },
    validate: ({ bearing, distance, unit }) => ({
      ...(parseBearing(bearing) === null && { bearing: t('formulas.projection.bearingInvalid') }),
      ...(parseDistanceM(distance, unit) === null && { distance: t('formulas.projection.distanceInvalid') }),
    }),
    onSubmit(values) {
      const origin = getOrigin(values);
      if (origin) saveMutation.mutate({ values, origin });
    },
  });
  const { bearing, distance, name } = form.values;
  const markAsSaved = useDiscardConfirmation(bearing + distance + name !== '');

  const origin = getOrigin(form.values);
  return {
    form,
    waypointCoordinates,
    origin,
    result: getResult(origin, form.values),
    isSaving: saveMutation.isPending || saveMutation.isSuccess,
  };
}
