import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showMessage } from '../../contexts/snackbarStore';
import { setUnsavedText, useUnsavedTextStore } from '../../contexts/unsavedTextStore';
import type { WaypointDetail } from '../../services/detail/detailService';
import type { WaypointEdit } from '../../services/detail/editService';
import {
  buildEdit,
  getBlankFormValues,
  getFormValues,
  validateCoordinatesText,
  type WaypointFormValues,
} from '../../services/detail/waypointForm';
import type { Coordinates } from '../../types/geo';
import { toCoordinates } from '../../utils/coordinates';
import { useAppNavigation } from '../useAppNavigation';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { useServiceMutation } from '../useServiceMutation';
import { getNoteKey } from './useNote';

export interface WaypointFormSubject {
  /** null for a new waypoint. */
  detail: WaypointDetail | null;
  parent: WaypointDetail['waypoint'] | null;
  initialCoordinates?: Coordinates;
}

export interface WaypointForm {
  form: FormikProps<WaypointFormValues>;
  /** The listed position of the cache that the coordinates belong to. */
  reference: Coordinates | null;
  isSaving: boolean;
}

export function useWaypointForm({ detail, parent, initialCoordinates }: WaypointFormSubject): WaypointForm {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [storedValues] = useState(() => detail && getFormValues(detail));
  const unsavedNote = useUnsavedTextStore((state) => detail && state[getNoteKey(detail.waypoint.id)]);
  const [initialValues] = useState(() =>
    storedValues
      ? { ...storedValues, note: unsavedNote?.text ?? storedValues.note }
      : getBlankFormValues(parent ? 'stage' : 'userPoint', initialCoordinates),
  );
  const cache = parent ?? (detail?.waypoint.isUserCreated ? null : detail?.waypoint);
  const reference = cache ? toCoordinates(cache.lat, cache.lon) : null;

  const saveMutation = useServiceMutation(
    async ({ edits }, edit: WaypointEdit) => {
      if (detail) await edits.update(detail.waypoint.id, edit);
      else await edits.create(parent?.id ?? null, edit);
    },
    {
      onSuccess() {
        if (detail) setUnsavedText(getNoteKey(detail.waypoint.id), undefined);
        markAsSaved();
        showMessage(t('detail.edit.saved'));
        navigation.goBack();
      },
    },
  );
  const form = useFormik({
    initialValues,
    validateOnMount: true,
    validate(values) {
      // A stage can be added before it is solved. A waypoint with no cache is only its position.
      const error = validateCoordinatesText(
        values.coordinates,
        !parent && (detail?.waypoint.isUserCreated ?? true),
      );
      return error ? { coordinates: error } : {};
    },
    onSubmit: (values) => saveMutation.mutate(buildEdit(values, storedValues, reference)),
  });
  const markAsSaved = useDiscardConfirmation(form.dirty);

  return { form, reference, isSaving: saveMutation.isPending || saveMutation.isSuccess };
}
