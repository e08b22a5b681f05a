import { type FormikProps, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import type { Waypoint } from '../../database/schema/waypoints';
import type { WaypointDetail } from '../../services/detail/detailService';
import type { FormulaInput } from '../../services/formulas/formulaService';
import { splitFormulaLines } from '../../services/formulas/parseFormula';
import { getDisplayName } from '../../services/waypoints/derivedColumns';
import { useDiscardConfirmation } from '../useDiscardConfirmation';
import { useServiceMutation } from '../useServiceMutation';

type FormulaFormValues = Pick<FormulaInput, 'name' | 'typeImage' | 'formula'>;

export interface FormulaForm {
  form: FormikProps<FormulaFormValues>;
  isSaving: boolean;
  save(onSaved: (waypointId: string) => void): void;
}

/** child is null for a new formula. */
export function useFormulaForm(cache: Waypoint, child: WaypointDetail | null): FormulaForm {
  const { t } = useTranslation();
  const form = useFormik<FormulaFormValues>({
    initialValues: {
      name: child ? getDisplayName(child.waypoint) : '',
      typeImage: child?.waypoint.typeImage ?? 'final',
      formula: splitFormulaLines(child?.formula ?? ''),
    },
    // The screen has three save buttons, so each calls `save` with what follows.
    onSubmit: () => undefined,
  });
  const markAsSaved = useDiscardConfirmation(form.dirty);
  const saveMutation = useServiceMutation(({ formulas }, values: FormulaFormValues) =>
    formulas.save({
      ...values,
      name: values.name.trim() || t(`common.types.${values.typeImage}`),
      parentId: cache.id,
      waypointId: child?.waypoint.id,
    }),
  );

  return {
    form,
    isSaving: saveMutation.isPending || saveMutation.isSuccess,
    save: (onSaved) =>
      saveMutation.mutate(form.values, {
        onSuccess(waypointId) {
          markAsSaved();
          onSaved(waypointId);
        },
      }),
  };
}
